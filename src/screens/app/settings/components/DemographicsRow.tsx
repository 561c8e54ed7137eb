import Cake from 'lucide-react-native/icons/cake';
import { useState } from 'react';
import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { DemographicsFields } from '@/components/demographics/DemographicsFields';
import { useDemographicsForm } from '@/components/demographics/useDemographicsForm';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { SheetBody } from '@/components/overlays/SheetBody';
import { useDataset } from '@/contexts/runtime-context';
import { useUserProfile } from '@/hooks/useUserProfile';
import { formatDemographics } from '@/lib/format-demographics';

const TITLE = 'Birth year and sex';

export function DemographicsRow() {
  const profile = useUserProfile().data;
  const [isEditing, setIsEditing] = useState(false);
  const closeEditor = () => setIsEditing(false);
  return (
    <>
      <ListRow
        icon={Cake}
        title={TITLE}
        description={profile && formatDemographics(profile)}
        onPress={() => setIsEditing(true)}
      />
      <Sheet isOpen={isEditing} title={TITLE} onClose={closeEditor}>
        <DemographicsEditor onSaved={closeEditor} />
      </Sheet>
    </>
  );
}

function DemographicsEditor({ onSaved }: { onSaved: () => void }) {
  const { isSample } = useDataset();
  const form = useDemographicsForm(onSaved);
  return (
    <SheetBody
      hasUnsavedChanges={form.isDirty}
      footer={<AppButton label="Save" isBusy={form.isSaving} onPress={form.submitForm} />}
    >
      {isSample && (
        <AppText variant="caption" tone="muted" className="-mt-2">
          These apply to your own data, not the sample.
        </AppText>
      )}
      <DemographicsFields form={form} />
    </SheetBody>
  );
}
