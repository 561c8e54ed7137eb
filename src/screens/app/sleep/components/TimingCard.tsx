import { useState } from 'react';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { CardSkeleton } from '@/components/CardSkeleton';
import { EmptyLine } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { SegmentedControl } from '@/components/SegmentedControl';
import { countDays, getTrailingRange, type LocalDate } from '@/domain/dates';
import { useTimingTrend } from '../hooks/useTimingTrend';
import { TimingCharts } from './TimingCharts';
import { TimingStats } from './TimingStats';

const RANGE_OPTIONS = [7, 30, 90].map((value) => ({
  value,
  label: `${value} d`,
  spokenLabel: `${value} days`,
}));

export function TimingCard({ endDate }: { endDate: LocalDate }) {
  const [dayCount, setDayCount] = useState(7);
  const trendQuery = useTimingTrend(getTrailingRange(endDate, dayCount));

  return (
    <QueryView query={trendQuery} skeleton={<CardSkeleton chartHeight={380} />}>
      {({ range, nights, timing }) => (
        <Card>
          <CardHeader title="Timing" />
          <SegmentedControl
            label="Range"
            options={RANGE_OPTIONS}
            value={dayCount}
            onChange={setDayCount}
          />
          {timing ? (
            <>
              <TimingCharts range={range} nights={nights} timing={timing} />
              <TimingStats timing={timing} dayCount={countDays(range)} />
            </>
          ) : (
            <EmptyLine message={`No nights to show for these ${countDays(range)} days`} />
          )}
        </Card>
      )}
    </QueryView>
  );
}
