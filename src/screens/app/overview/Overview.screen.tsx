import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { QueryView } from '@/components/QueryView';
import { SelectedDateStepper } from '@/components/SelectedDateStepper';
import { useConnect } from '@/contexts/ConnectProvider';
import { useSelectedDate } from '@/contexts/SelectedDateProvider';
import { useDayReport, useMetricReader } from '@/hooks/useDayReport';
import { useConnection } from '@/hooks/useSyncStatus';
import { AppPage } from '@/layouts/AppPage.layout';
import { HeaderSlab } from '@/layouts/HeaderSlab';
import { formatSpokenReading } from '@/lib/metrics/metric-reading';
import { METRIC_KEYS } from '@/lib/metrics/metric-table';

export function OverviewScreen() {
  const navigation = useNavigation();
  const reportQuery = useDayReport(useSelectedDate().date);
  const readMetric = useMetricReader();
  const { connect } = useConnect();
  const isDisconnected = useConnection().data === null;

  return (
    <AppPage
      header={
        <HeaderSlab>
          <SelectedDateStepper />
        </HeaderSlab>
      }
      banner={
        isDisconnected && (
          <Banner
            icon={Link}
            text="Not connected"
            action={{ label: 'Connect', onPress: connect }}
          />
        )
      }
    >
      <QueryView query={reportQuery}>
        {(report) =>
          METRIC_KEYS.map((key) => {
            const reading = readMetric(report, key);
            const sentence = formatSpokenReading(reading);
            return (
              <Card
                key={key}
                spokenLabel={sentence}
                onPress={() => navigation.navigate(reading.metric.detailRoute)}
              >
                <CardHeader
                  title={reading.metric.label}
                  icon={reading.metric.icon}
                  subtitle={sentence}
                />
              </Card>
            );
          })
        }
      </QueryView>
    </AppPage>
  );
}
