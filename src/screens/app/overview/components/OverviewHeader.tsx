import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useWindowDimensions } from 'react-native';
import { cn } from 'tailwind-variants';
import { IconButton } from '@/components/IconButton';
import { SelectedDateStepper } from '@/components/SelectedDateStepper';
import { HeaderSlab } from '@/layouts/HeaderSlab';
import { BandBattery } from './BandBattery';

export function OverviewHeader() {
  const navigation = useNavigation();
  // On a narrow phone, the battery wraps to a second row before the date breaks inside a word.
  const isLargeText = useWindowDimensions().fontScale > 1;
  return (
    <HeaderSlab className="flex-wrap gap-1.5 xs:gap-2.5">
      <IconButton icon={Share} label="Share" onPress={() => navigation.navigate('ShareCard')} />
      <SelectedDateStepper
        className={cn('grow web:basis-[min(9rem,176px)]', isLargeText ? 'basis-44' : 'basis-36')}
      />
      <BandBattery />
    </HeaderSlab>
  );
}
