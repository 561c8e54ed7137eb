import { useNavigation } from '@react-navigation/native';
import { AppButton } from '@/components/AppButton';
import { Disclaimer } from '@/components/Disclaimer';
import { ListGroup } from '@/components/ListGroup';
import { CheckboxRow } from '@/components/ToggleRows';
import { StepPage, type StepProps } from './Step.layout';

interface DisclaimerStepProps extends StepProps {
  isAcknowledged: boolean;
  onAcknowledgedChange: (isAcknowledged: boolean) => void;
  onNext: () => void;
}

export function DisclaimerStep({
  header,
  isAcknowledged,
  onAcknowledgedChange,
  onNext,
}: DisclaimerStepProps) {
  const navigation = useNavigation();
  const footer = (
    <>
      <ListGroup>
        <CheckboxRow title="I understand" value={isAcknowledged} onChange={onAcknowledgedChange} />
      </ListGroup>
      <AppButton label="Next" isDisabled={!isAcknowledged} onPress={onNext} />
    </>
  );

  return (
    <StepPage
      header={header}
      title="Before you start"
      subtitle="What Dawnline is, and what it isn’t."
      footer={footer}
    >
      <Disclaimer />
      <AppButton
        isCompact
        variant="quiet"
        label="Read the privacy statement"
        onPress={() => navigation.navigate('Privacy')}
      />
    </StepPage>
  );
}
