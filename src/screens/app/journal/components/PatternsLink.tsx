import { useNavigation } from '@react-navigation/native';
import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';

const SUBTITLE = 'See what your tags go with';

export function PatternsLink() {
  const navigation = useNavigation();
  return (
    <Card spokenLabel={`Patterns: ${SUBTITLE}`} onPress={() => navigation.navigate('Patterns')}>
      <CardHeader
        hasChevron
        icon={ChartScatter}
        color="sleep"
        title="Patterns"
        subtitle={SUBTITLE}
      />
    </Card>
  );
}
