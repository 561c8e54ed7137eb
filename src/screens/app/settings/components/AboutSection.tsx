import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { AppText } from '@/components/AppText';
import { Disclaimer } from '@/components/Disclaimer';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { useRuntime } from '@/contexts/runtime-context';

export function AboutSection() {
  const navigation = useNavigation();
  const { appVersion } = useRuntime().device;
  return (
    <>
      <SectionLabel>About</SectionLabel>
      <ListGroup>
        <ListRow
          icon={ShieldCheck}
          title="Privacy statement"
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon={Sunrise}
          title="Version"
          trailing={<AppText tone="muted">{appVersion}</AppText>}
        />
      </ListGroup>
      <Disclaimer />
    </>
  );
}
