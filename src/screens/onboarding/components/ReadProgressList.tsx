import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bike from 'lucide-react-native/icons/bike';
import Check from 'lucide-react-native/icons/check';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Scale from 'lucide-react-native/icons/scale';
import { View } from 'react-native';
import { AppSpinner } from '@/components/AppSpinner';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import type { SyncActivity } from '@/services/sync/sync.types';
import { getGroupStatus, type GroupStatus } from '../first-sync-progress';

/** The subjects of a group share one scope, so a group is withheld whole or not at all. */
const GROUPS = [
  { title: 'Sleep', icon: MoonStar, subjects: ['sleep'] },
  { title: 'Activity', icon: Footprints, subjects: ['steps', 'zoneMin', 'activeMin', 'vo2max'] },
  { title: 'Heart', icon: Heart, subjects: ['hrvMs', 'restingHr', 'heartRate'] },
  { title: 'Workouts', icon: Bike, subjects: ['workouts'] },
  { title: 'Body', icon: Scale, subjects: ['weightKg'] },
  { title: 'Band', icon: BatteryMedium, subjects: ['device'] },
] as const;

const STATUS_LABELS: Record<GroupStatus, string> = {
  waiting: 'Waiting',
  pending: 'Loading',
  stored: 'Done',
  failed: 'Not loaded',
  withheld: 'No access',
};

function StatusIndicator({ status }: { status: GroupStatus }) {
  if (status === 'pending') return <AppSpinner />;
  if (status === 'stored') return <Icon icon={Check} color="readiness" size={22} />;
  return (
    <AppText variant="caption" tone="muted">
      {STATUS_LABELS[status]}
    </AppText>
  );
}

export function ReadProgressList({ activity }: { activity: SyncActivity }) {
  return (
    <ListGroup>
      {GROUPS.map(({ title, icon, subjects }) => {
        const status = getGroupStatus(activity, subjects);
        return (
          <View
            key={title}
            accessible
            role="group"
            aria-label={`${title}: ${STATUS_LABELS[status]}`}
          >
            <ListRow title={title} icon={icon} control={<StatusIndicator status={status} />} />
          </View>
        );
      })}
    </ListGroup>
  );
}
