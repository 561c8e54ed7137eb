import Eye from 'lucide-react-native/icons/eye';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { AppButton } from '@/components/AppButton';
import { RestoreDialogs } from '@/components/backup/RestoreDialogs';
import { useRestore } from '@/components/backup/useRestore';
import { Card } from '@/components/Card';
import { IconParagraph } from '@/components/IconParagraph';
import { useConnect } from '@/contexts/ConnectProvider';
import { useRuntime } from '@/contexts/runtime-context';
import { useSampleMode } from '@/hooks/useSampleMode';
import { DEFAULT_HISTORY_DAY_COUNT } from '@/services/sync/backfill';
import { StepPage, type StepProps } from './Step.layout';

export function DataSourceStep({ header }: StepProps) {
  const serviceName = useRuntime().healthProvider.displayName;
  const { connect, isConnecting } = useConnect();
  const { setSampleMode, isOpeningSample } = useSampleMode();
  const restore = useRestore();
  const isBusy = isConnecting || isOpeningSample || restore.isBusy;

  const footer = (
    <>
      <AppButton label="Connect" isBusy={isConnecting} isDisabled={isBusy} onPress={connect} />
      <AppButton
        variant="secondary"
        label="Explore with sample data"
        isBusy={isOpeningSample}
        isDisabled={isBusy}
        onPress={() => setSampleMode(true)}
      />
      <AppButton
        isCompact
        variant="quiet"
        label="Restore from a file"
        isDisabled={isBusy}
        onPress={restore.startRestore}
      />
    </>
  );

  return (
    <StepPage
      header={header}
      title="Bring in your data"
      subtitle={`Sign in to ${serviceName}, where your band keeps its history.`}
      footer={footer}
    >
      <Card className="gap-5">
        <IconParagraph
          icon={Sunrise}
          color="strain"
          title="Today comes first"
          text={`Your last ${DEFAULT_HISTORY_DAY_COUNT} days follow while you look around.`}
        />
        <IconParagraph
          icon={Eye}
          color="sleep"
          title="Read-only access"
          text="You choose what Dawnline may read. It can’t change anything."
        />
        <IconParagraph
          icon={Smartphone}
          color="readiness"
          title="Straight to this phone"
          text="No server sits in between, and you can disconnect at any time."
        />
      </Card>
      <RestoreDialogs restore={restore} />
    </StepPage>
  );
}
