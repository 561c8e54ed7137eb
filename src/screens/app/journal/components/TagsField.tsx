import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { ChipGroup } from '@/components/ChipGroup';
import { ChoiceChip } from '@/components/ChoiceChip';
import { Field } from '@/components/forms/Field';
import { TextField } from '@/components/forms/TextField';
import { IconButton } from '@/components/IconButton';
import { MAX_TAG_LENGTH } from '@/domain/journal/entry-schema';
import { countCodePoints } from '@/domain/text';
import { getTagOption } from '@/lib/tag-options';
import { useTagsField } from '../hooks/useTagsField';

export function TagsField({ knownTags }: { knownTags: readonly string[] }) {
  const tagsField = useTagsField(knownTags);
  const { field, fieldState } = tagsField.newTag;

  return (
    <>
      <Field label="Tags">
        <ChipGroup
          label="Tags"
          options={tagsField.visibleTags.map(getTagOption)}
          values={tagsField.selectedTags}
          onChange={tagsField.selectTags}
        >
          {tagsField.hasHiddenTags && (
            <ChoiceChip
              role="button"
              icon={Ellipsis}
              label="More tags"
              onPress={tagsField.showAllTags}
            />
          )}
          {!tagsField.isInputOpen && (
            <ChoiceChip role="button" icon={Plus} label="Add tag" onPress={tagsField.openInput} />
          )}
        </ChipGroup>
      </Field>
      {tagsField.isInputOpen && (
        <TextField
          autoFocus
          label="New tag"
          placeholder="Sauna, late meal…"
          returnKeyType="done"
          counter={`${countCodePoints(field.value.trim())} / ${MAX_TAG_LENGTH}`}
          error={fieldState.error?.message}
          onSubmitEditing={tagsField.submitNewTag}
          trailing={
            <IconButton
              icon={Check}
              color="link"
              label="Add this tag"
              onPress={tagsField.submitNewTag}
            />
          }
          {...field}
        />
      )}
    </>
  );
}
