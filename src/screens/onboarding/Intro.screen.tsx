import { useNavigation } from '@react-navigation/native';
import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { Page } from '@/layouts/Page.layout';
import { WelcomePager } from './components/WelcomePager';

export function IntroScreen() {
  const navigation = useNavigation();
  return (
    <Page
      isScrollable={false}
      footer={<AppButton label="Get started" onPress={() => navigation.navigate('Setup')} />}
    >
      <AppText
        role="heading"
        variant="pageTitle"
        hasScaleLimit
        className="py-3 text-center xs:py-6"
      >
        Dawnline
      </AppText>
      <WelcomePager />
    </Page>
  );
}
