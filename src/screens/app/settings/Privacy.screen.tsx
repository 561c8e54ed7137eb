import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { useRuntime } from '@/contexts/runtime-context';
import { AppPage } from '@/layouts/AppPage.layout';
import { DetailHeader } from '@/layouts/DetailHeader';
import { getPrivacyStatement } from './privacy-statement';

const SECTION_ICONS = {
  storage: Smartphone,
  network: ArrowLeftRight,
  tracking: EyeOff,
  sharing: Share,
  deletion: Trash2,
};

export function PrivacyScreen() {
  const { summary, sections } = getPrivacyStatement(useRuntime().healthProvider.displayName);
  return (
    <AppPage header={<DetailHeader title="Privacy" />}>
      <AppText variant="headline" hasScaleLimit className="px-1.5 py-2">
        {summary}
      </AppText>
      {sections.map(({ id, title, paragraphs }) => (
        <Card key={id}>
          <CardHeader title={title} icon={SECTION_ICONS[id]} />
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} tone="muted">
              {paragraph}
            </AppText>
          ))}
        </Card>
      ))}
    </AppPage>
  );
}
