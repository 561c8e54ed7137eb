import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Info from 'lucide-react-native/icons/info';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useRuntime } from '@/contexts/runtime-context';
import { Card } from './Card';
import { IconParagraph } from './IconParagraph';

export function Disclaimer() {
  const serviceName = useRuntime().healthProvider.displayName;
  return (
    <Card className="gap-5">
      <IconParagraph
        icon={HeartPulse}
        color="readiness"
        title="For wellness only"
        text="Dawnline is for general fitness and wellness only. Its scores are estimates, never a diagnosis."
      />
      <IconParagraph
        icon={Stethoscope}
        color="heart"
        title="Not a medical device"
        text="Don’t use it for medical decisions or in an emergency. If you feel unwell, contact a doctor or emergency services."
      />
      <IconParagraph
        icon={Info}
        title="An independent app"
        text={`Dawnline is a companion to your data and is not affiliated with ${serviceName}.`}
      />
    </Card>
  );
}
