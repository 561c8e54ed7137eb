import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { IconButton } from '@/components/IconButton';
import { SelectedDateStepper } from '@/components/SelectedDateStepper';
import { HeaderSlab } from '@/layouts/HeaderSlab';
import { BandBattery } from './BandBattery';

export function OverviewHeader() {
  const navigation = useNavigation();
  return (
    <HeaderSlab className="gap-1.5 xs:gap-2.5">
      <IconButton icon={Share} label="Share" onPress={() => navigation.navigate('ShareCard')} />
      <SelectedDateStepper className="flex-1" />
      <BandBattery />
    </HeaderSlab>
  );
}
