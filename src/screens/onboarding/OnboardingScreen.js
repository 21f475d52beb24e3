import { Banner } from '../../components/common/Banner';
import { BannerScreen } from '../../components/common/BannerScreen';

export function OnboardingScreen() {
  return (
    <BannerScreen
      banner={
        <Banner title="Welcome" subtitle="Your COPD companion" pose="wave" />
      }
    />
  );
}
