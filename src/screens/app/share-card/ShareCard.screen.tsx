import Share from 'lucide-react-native/icons/share';
import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { CardSkeleton } from '@/components/CardSkeleton';
import { ChipGroup } from '@/components/ChipGroup';
import { QueryView } from '@/components/QueryView';
import { SectionLabel } from '@/components/SectionLabel';
import { SelectedDateStepper } from '@/components/SelectedDateStepper';
import { useSelectedDate } from '@/contexts/SelectedDateProvider';
import { useDayReport } from '@/hooks/useDayReport';
import { AppPage } from '@/layouts/AppPage.layout';
import { DetailHeader } from '@/layouts/DetailHeader';
import { formatLongDate } from '@/lib/format-date';
import { NO_DATA } from '@/lib/metrics/absence';
import { CaptureSurface } from './components/CaptureSurface';
import { CardPreview } from './components/CardPreview';
import { useCardContent } from './hooks/useCardContent';
import { useCardSharing } from './hooks/useCardSharing';

export function ShareCardScreen() {
  const { date, today } = useSelectedDate();
  const reportQuery = useDayReport(date);
  const { content, options, absentLabels, selectedKeys, setSelectedKeys } = useCardContent(
    reportQuery.data,
  );
  const { shareCard, surfaceProps } = useCardSharing();

  const shareButton = (
    <AppButton
      label="Share"
      icon={Share}
      isDisabled={!content}
      isBusy={surfaceProps !== null}
      onPress={() => content && shareCard(content)}
    />
  );
  return (
    <>
      {surfaceProps && <CaptureSurface {...surfaceProps} />}
      <AppPage
        header={<DetailHeader title="Share card" subtitle={formatLongDate(date, today)} />}
        footer={shareButton}
      >
        <SelectedDateStepper />
        <QueryView query={reportQuery} skeleton={<CardSkeleton chartHeight={320} />}>
          {() =>
            options.length === 0 ? (
              <CardPreview content={null} emptyMessage={`${NO_DATA.message}. Choose another.`} />
            ) : (
              <>
                <CardPreview content={content} emptyMessage="Choose what to show on the card." />
                <SectionLabel>Show on the card</SectionLabel>
                <ChipGroup
                  label="Show on the card"
                  options={options}
                  values={selectedKeys}
                  onChange={setSelectedKeys}
                />
                {absentLabels.length > 0 && (
                  <AppText variant="caption" tone="muted" className="px-1.5">
                    Not available for this day: {absentLabels.join(', ')}.
                  </AppText>
                )}
              </>
            )
          }
        </QueryView>
      </AppPage>
    </>
  );
}
