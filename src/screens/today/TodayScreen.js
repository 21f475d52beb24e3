import { Banner } from '../../components/common/Banner';
import { BannerScreen } from '../../components/common/BannerScreen';

export function TodayScreen() {
  return (
    <BannerScreen
      banner={
        <Banner title="Today" subtitle="Your COPD companion" pose="wave" />
      }
    />
  );
}
