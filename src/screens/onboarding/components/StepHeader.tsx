import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { IconButton } from '@/components/IconButton';

interface StepHeaderProps {
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
}

export function StepHeader({ stepIndex, stepCount, onBack }: StepHeaderProps) {
  return (
    <View className="mt-2 flex-row items-center gap-4 px-4 pt-safe-or-3 pb-2">
      <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
      <View
        accessible
        role="img"
        aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
        className="flex-1 flex-row gap-1.5 py-4 pr-1.5"
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            className={cn(
              'h-1.5 flex-1 rounded-full',
              index <= stepIndex ? 'bg-link' : 'bg-separator',
            )}
          />
        ))}
      </View>
    </View>
  );
}
