import Sunrise from 'lucide-react-native/icons/sunrise';
import { View } from 'react-native';
import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { ProgressRing } from '@/components/charts/ProgressRing';
import { Icon } from '@/components/Icon';
import { Page } from '@/layouts/Page.layout';
import { ReadProgressList } from './components/ReadProgressList';
import { getStoredPercent } from './first-sync-progress';
import { useFirstSync } from './hooks/useFirstSync';

export function FirstSyncScreen() {
  const { title, message, action, activity, openOverview } = useFirstSync();
  const percent = getStoredPercent(activity);

  const footer = (
    <>
      {action && <AppButton {...action} />}
      <AppButton
        isCompact
        variant="quiet"
        label="Continue without waiting"
        onPress={openOverview}
      />
    </>
  );
  return (
    <Page footer={footer}>
      <View className="items-center pb-2 xs:pt-6">
        <ProgressRing
          color="link"
          size={160}
          thickness={12}
          value={percent}
          max={100}
          summary={`${percent}% of today is loaded`}
        >
          <Icon icon={Sunrise} color="link" size={60} />
        </ProgressRing>
      </View>
      <View role="status" aria-live="polite" className="gap-1.5 pb-3">
        <AppText role="heading" variant="pageTitle" hasScaleLimit className="text-center">
          {title}
        </AppText>
        <AppText tone="muted" className="text-center">
          {message}
        </AppText>
      </View>
      <ReadProgressList activity={activity} />
    </Page>
  );
}
