import { AppButton } from '@/components/AppButton';
import { Card } from '@/components/Card';
import { DemographicsFields } from '@/components/demographics/DemographicsFields';
import type { DemographicsForm } from '@/components/demographics/useDemographicsForm';
import { StepPage, type StepProps } from './Step.layout';

export function DemographicsStep({ header, form }: StepProps & { form: DemographicsForm }) {
  return (
    <StepPage
      header={header}
      title="About you"
      subtitle="Both are optional. They’re used only to estimate your fitness age, on this phone."
      footer={<AppButton label="Next" isBusy={form.isSaving} onPress={form.submitForm} />}
    >
      <Card className="gap-5">
        <DemographicsFields form={form} />
      </Card>
    </StepPage>
  );
}
