import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Delta } from '@/components/Delta';
import { Figure } from '@/components/Figure';
import { useToday } from '@/contexts/TimeProvider';
import type { DayReport } from '@/domain/day-report.types';
import { AGE_FORMULA } from '@/domain/scores/age-score';
import { formatShortDate } from '@/lib/format-date';
import type { MetricReading } from '@/lib/metrics/metric-reading';
import type { Metric } from '@/lib/metrics/metric-table';
import { describeDelta } from '@/lib/metrics/quantities';
import { Caption } from './ReadingSummary';

interface FitnessAgeCardProps {
  reading: MetricReading;
  report: DayReport;
}

function hasRecentVo2max({ baselineDays, day }: DayReport): boolean {
  return [...baselineDays, day]
    .slice(-AGE_FORMULA.vo2maxDayCount)
    .some(({ vo2max }) => vo2max !== null);
}

/** Without an estimate it is hidden, unless the birth year is all that is missing. */
export function FitnessAgeCard({ reading, report }: FitnessAgeCardProps) {
  const navigation = useNavigation();
  const today = useToday();
  const { metric } = reading;
  const age = report.scores?.age;

  if (!age) return null;
  if (age.value === null) {
    const needsBirthYearOnly = age.absence.reason === 'missingBirthYear' && hasRecentVo2max(report);
    return needsBirthYearOnly ? <BirthYearPrompt metric={metric} /> : null;
  }

  const delta =
    age.weeklyDelta === null ? null : describeDelta(metric, age.weeklyDelta, 'since last week');
  const vo2maxNote =
    age.vo2maxDate === report.day.localDate
      ? null
      : `VO₂ max from ${formatShortDate(age.vo2maxDate, today)}`;
  const spokenParts = [metric.formatSpoken(age.value), delta?.spokenText, vo2maxNote];

  return (
    <Card
      spokenLabel={`${metric.fullLabel}: ${spokenParts.filter(Boolean).join(', ')}.`}
      onPress={() => navigation.navigate(metric.detailRoute)}
      className="flex-row flex-wrap items-center gap-x-2"
    >
      <View className="shrink grow basis-[9rem]">
        <CardHeader
          title={metric.label}
          icon={metric.icon}
          color={metric.color}
          subtitle={
            <>
              {delta && <Delta {...delta} />}
              {vo2maxNote ? <Caption text={vo2maxNote} /> : null}
            </>
          }
        />
      </View>
      <Figure value={metric.formatValue(age.value)} unit={metric.unit} />
    </Card>
  );
}

function BirthYearPrompt({ metric }: { metric: Metric }) {
  const navigation = useNavigation();
  const prompt = 'Add your birth year in Settings';
  return (
    <Card
      spokenLabel={`${metric.fullLabel}: ${prompt}.`}
      onPress={() => navigation.navigate('Main', { screen: 'Settings' })}
    >
      <CardHeader
        title={metric.label}
        subtitle={prompt}
        icon={metric.icon}
        color="muted"
        hasChevron
      />
    </Card>
  );
}
