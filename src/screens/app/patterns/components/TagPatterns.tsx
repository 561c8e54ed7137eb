import { useNavigation } from '@react-navigation/native';
import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import { ChipRow } from '@/components/ChipRow';
import { EmptyState } from '@/components/EmptyState';
import { hasEnoughNights, MIN_NIGHTS_PER_SIDE, type CheckInNight } from '@/domain/journal/patterns';
import { getTagOption } from '@/lib/tag-options';
import { useTagPattern } from '../hooks/useTagPattern';
import { NOT_ENOUGH_CHECK_INS } from '../pattern-text';
import { MethodCard } from './MethodCard';
import { MetricPatternCard } from './MetricPatternCard';
import { SummaryCard } from './SummaryCard';

export function TagPatterns({ checkIns }: { checkIns: readonly CheckInNight[] }) {
  const navigation = useNavigation();
  const { tags, pattern, selectTag } = useTagPattern(checkIns);

  if (!pattern) {
    return (
      <EmptyState
        icon={ChartScatter}
        color="sleep"
        title={NOT_ENOUGH_CHECK_INS}
        message={`Tag your check-ins with what shaped the day. After ${MIN_NIGHTS_PER_SIDE} nights with a tag and ${MIN_NIGHTS_PER_SIDE} without it, you’ll see how they compare.`}
        action={{
          label: 'Go to Journal',
          onPress: () => navigation.navigate('Main', { screen: 'Journal' }, { pop: true }),
        }}
      />
    );
  }

  return (
    <>
      <ChipRow
        label="Tag"
        options={tags.map(getTagOption)}
        value={pattern.tag}
        onChange={selectTag}
      />
      <SummaryCard pattern={pattern} />
      {hasEnoughNights(pattern.nightCounts) &&
        pattern.metrics.map((metricPattern) => (
          <MetricPatternCard key={metricPattern.metric} pattern={metricPattern} />
        ))}
      <MethodCard />
    </>
  );
}
