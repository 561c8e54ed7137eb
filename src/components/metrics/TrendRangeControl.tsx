import { SegmentedControl } from '@/components/SegmentedControl';
import { TREND_DAY_COUNTS, type TrendDayCount } from '@/domain/trends';

const OPTIONS = TREND_DAY_COUNTS.map((value) =>
  value === 365
    ? { value, label: '1 y', spokenLabel: '1 year' }
    : { value, label: `${value} d`, spokenLabel: `${value} days` },
);

interface TrendRangeControlProps {
  value: TrendDayCount;
  onChange: (dayCount: TrendDayCount) => void;
}

export function TrendRangeControl(props: TrendRangeControlProps) {
  return <SegmentedControl label="Range" options={OPTIONS} {...props} />;
}
