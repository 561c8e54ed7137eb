import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useDemographicsForm } from '@/components/demographics/useDemographicsForm';
import { useRuntime, useSettings } from '@/contexts/runtime-context';

export const SETUP_STEPS = ['disclaimer', 'demographics', 'dataSource'] as const;

type SetupStep = (typeof SETUP_STEPS)[number];

/** Holds the input of every step, so that going back loses nothing. */
export function useSetupSteps() {
  const navigation = useNavigation();
  const { settings, userDataset } = useRuntime();
  const hasAcceptedDisclaimer = useSettings().disclaimerAcceptedAt !== null;
  const [step, setStep] = useState<SetupStep>(hasAcceptedDisclaimer ? 'dataSource' : 'disclaimer');
  const [isAcknowledged, setIsAcknowledged] = useState(hasAcceptedDisclaimer);
  const previousStep = SETUP_STEPS[SETUP_STEPS.indexOf(step) - 1];

  // A stored acceptance resumes at the last step, so it is stored only on reaching that step.
  const demographicsForm = useDemographicsForm(() => {
    if (!hasAcceptedDisclaimer) settings.update({ disclaimerAcceptedAt: userDataset.clock.now() });
    setStep('dataSource');
  });

  function goBack(): void {
    if (previousStep) setStep(previousStep);
    else navigation.dispatch(StackActions.popTo('Intro'));
  }

  usePreventRemove(previousStep !== undefined, goBack);

  return { step, setStep, goBack, isAcknowledged, setIsAcknowledged, demographicsForm };
}
