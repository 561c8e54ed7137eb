import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { EmptyState } from '@/components/EmptyState';
import { SectionLabel } from '@/components/SectionLabel';
import type { DateRange } from '@/domain/dates';
import type { PlanWeek } from '@/domain/plans/plan-week';
import type { Plan } from '@/domain/records';
import { formatDateRange } from '@/lib/format-date';
import { DayLegend } from './DayMark';
import { PlanCard } from './PlanCard';

interface PlanItem {
  plan: Plan;
  week: PlanWeek;
}

interface PlanListProps {
  range: DateRange;
  items: PlanItem[];
  onAdd: () => void;
  onEdit: (plan: Plan) => void;
}

export function PlanList({ range, items, onAdd, onEdit }: PlanListProps) {
  if (items.length === 0) {
    return (
      <EmptyState
        icon={Target}
        title="No plans yet"
        message="Choose a target for steps, sleep, zone minutes, workouts or bedtime. Your band fills in the week."
        action={{ label: 'Add a plan', icon: Plus, onPress: onAdd }}
      />
    );
  }

  const activeItems = items.filter(({ plan }) => plan.active);
  const pausedItems = items.filter(({ plan }) => !plan.active);
  const renderCard = (item: PlanItem) => (
    <PlanCard key={item.plan.id} {...item} onPress={() => onEdit(item.plan)} />
  );
  return (
    <>
      {activeItems.length > 0 && (
        <>
          <SectionLabel>{`This week, ${formatDateRange(range)}`}</SectionLabel>
          {activeItems.map(renderCard)}
          <DayLegend />
        </>
      )}
      {pausedItems.length > 0 && <SectionLabel>Paused</SectionLabel>}
      {pausedItems.map(renderCard)}
    </>
  );
}
