import { DataSourceStep } from './components/DataSourceStep';
import { DemographicsStep } from './components/DemographicsStep';
import { DisclaimerStep } from './components/DisclaimerStep';
import { StepHeader } from './components/StepHeader';
import { SETUP_STEPS, useSetupSteps } from './hooks/useSetupSteps';

export function SetupScreen() {
  const { step, setStep, goBack, isAcknowledged, setIsAcknowledged, demographicsForm } =
    useSetupSteps();
  const header = (
    <StepHeader
      stepIndex={SETUP_STEPS.indexOf(step)}
      stepCount={SETUP_STEPS.length}
      onBack={goBack}
    />
  );

  switch (step) {
    case 'disclaimer':
      return (
        <DisclaimerStep
          header={header}
          isAcknowledged={isAcknowledged}
          onAcknowledgedChange={setIsAcknowledged}
          onNext={() => setStep('demographics')}
        />
      );
    case 'demographics':
      return <DemographicsStep header={header} form={demographicsForm} />;
    case 'dataSource':
      return <DataSourceStep header={header} />;
  }
}
