import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { Sheet } from '@/components/overlays/Sheet';
import { SheetBody } from '@/components/overlays/SheetBody';
import { useDataset } from '@/contexts/runtime-context';
import { DemographicsFields } from './DemographicsFields';
import { useDemographicsForm } from './useDemographicsForm';

export const DEMOGRAPHICS_TITLE = 'Birth year and sex';

export function DemographicsSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  return (
    <Sheet isOpen={isOpen} title={DEMOGRAPHICS_TITLE} onClose={onClose}>
      <DemographicsEditor onSaved={onClose} />
    </Sheet>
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
