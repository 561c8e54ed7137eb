import { useState } from 'react';
import { useController } from 'react-hook-form';
import { tagInputSchema, type EntryFormValues } from '@/domain/journal/entry-schema';
import { addTag, deduplicateTags, resolveTags } from '@/domain/journal/tags';

const COLLAPSED_TAG_COUNT = 10;

export function useTagsField(knownTags: readonly string[]) {
  const tags = useController<EntryFormValues, 'tags'>({ name: 'tags' });
  const newTag = useController<EntryFormValues, 'newTag'>({ name: 'newTag' });
  const selectedTags = resolveTags(tags.field.value, knownTags);

  const [isInputOpen, setIsInputOpen] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  // Every tag that has been selected keeps its chip, so that deselecting it can be undone.
  const [retainedTags, setRetainedTags] = useState(selectedTags);

  const listedTags = isExpanded ? knownTags : knownTags.slice(0, COLLAPSED_TAG_COUNT);
  const visibleTags = deduplicateTags([...listedTags, ...retainedTags]);

  function selectTags(nextTags: string[]) {
    setRetainedTags(deduplicateTags([...retainedTags, ...nextTags]));
    tags.field.onChange(nextTags);
  }

  function submitNewTag() {
    const text = tagInputSchema.safeParse(newTag.field.value).data;
    if (text === undefined) return;
    selectTags(addTag(selectedTags, text, [...knownTags, ...retainedTags]));
    newTag.field.onChange('');
    setIsInputOpen(false);
  }

  return {
    visibleTags,
    selectedTags,
    selectTags,
    hasHiddenTags: knownTags.some((tag) => !visibleTags.includes(tag)),
    showAllTags: () => setIsExpanded(true),
    newTag,
    isInputOpen,
    openInput: () => setIsInputOpen(true),
    submitNewTag,
  };
}
