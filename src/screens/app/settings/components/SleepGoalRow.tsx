import Minus from 'lucide-react-native/icons/minus';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Plus from 'lucide-react-native/icons/plus';
import { AccessibilityInfo, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { SLEEP_GOAL_MIN } from '@/domain/settings';
import { clamp } from '@/domain/statistics';
import { formatDuration, formatSpokenDuration } from '@/lib/format-time';

const STEP_MIN = 15;

interface SleepGoalRowProps {
  goalMin: number;
  onChange: (goalMin: number) => void;
}

export function SleepGoalRow({ goalMin, onChange }: SleepGoalRowProps) {
  function changeGoal(deltaMin: number) {
    const nextGoalMin = clamp(goalMin + deltaMin, SLEEP_GOAL_MIN.min, SLEEP_GOAL_MIN.max);
    onChange(nextGoalMin);
    AccessibilityInfo.announceForAccessibility(formatSpokenDuration(nextGoalMin));
  }

  const stepper = (
    <View
      role="group"
      aria-label="Sleep goal"
      className="flex-row items-center rounded-full bg-default"
    >
      <IconButton
        icon={Minus}
        label="Shorter sleep goal"
        variant="plain"
        isDisabled={goalMin <= SLEEP_GOAL_MIN.min}
        onPress={() => changeGoal(-STEP_MIN)}
      />
      <AppText variant="control" hasScaleLimit className="min-w-17 text-center">
        {formatDuration(goalMin)}
      </AppText>
      <IconButton
        icon={Plus}
        label="Longer sleep goal"
        variant="plain"
        isDisabled={goalMin >= SLEEP_GOAL_MIN.max}
        onPress={() => changeGoal(STEP_MIN)}
      />
    </View>
  );
  return <ListRow icon={MoonStar} title="Sleep goal" control={stepper} />;
}
