import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Delta } from '@/components/Delta';
import { DemographicsSheet } from '@/components/demographics/Demographics.sheet';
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
export function FitnessAgeCard({ reading: { metric }, report }: FitnessAgeCardProps) {
  const today = useToday();
  const age = report.scores?.age;

  if (!age) {
    // Until a new date has synced, the figure of the last synced date stays.
    const latestDay = report.baselineDays.findLast((day) => day.ageEstimate !== null);
    if (!latestDay?.ageEstimate) return null;
    return (
      <EstimateCard
        metric={metric}
        value={latestDay.ageEstimate}
        weeklyDelta={latestDay.ageDeltaWeek}
        note={`As of ${formatShortDate(latestDay.localDate, today)}`}
      />
    );
  }
  if (age.value === null) {
    const needsBirthYearOnly = age.absence.reason === 'missingBirthYear' && hasRecentVo2max(report);
    return needsBirthYearOnly ? <BirthYearPrompt metric={metric} /> : null;
  }

  const note =
    age.vo2maxDate === report.day.localDate
      ? null
      : `VO₂ max from ${formatShortDate(age.vo2maxDate, today)}`;
  return (
    <EstimateCard metric={metric} value={age.value} weeklyDelta={age.weeklyDelta} note={note} />
  );
}

interface EstimateCardProps {
  metric: Metric;
  value: number;
  weeklyDelta: number | null;
  note: string | null;
}

function EstimateCard({ metric, value, weeklyDelta, note }: EstimateCardProps) {
  const navigation = useNavigation();
  const delta =
    weeklyDelta === null ? null : describeDelta(metric, weeklyDelta, 'last week', 'since');
  const spokenParts = [metric.formatSpoken(value), delta?.spokenText, note];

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
              {note ? <Caption text={note} /> : null}
            </>
          }
        />
      </View>
      <Figure value={metric.formatValue(value)} unit={metric.unit} />
    </Card>
  );
}

function BirthYearPrompt({ metric }: { metric: Metric }) {
  const [isEditing, setIsEditing] = useState(false);
  const prompt = 'Add your birth year to see it';
  return (
    <>
      <Card spokenLabel={`${metric.fullLabel}: ${prompt}.`} onPress={() => setIsEditing(true)}>
        <CardHeader
          title={metric.label}
          subtitle={prompt}
          icon={metric.icon}
          color="muted"
          hasChevron
        />
      </Card>
      <DemographicsSheet isOpen={isEditing} onClose={() => setIsEditing(false)} />
    </>
  );
}
