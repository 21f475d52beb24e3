import { Banner } from '../../components/common/Banner';
import { BannerScreen } from '../../components/common/BannerScreen';

export function LearnScreen() {
  return (
    <BannerScreen
      banner={
        <Banner title="Learn" subtitle="Plain answers about COPD" pose="read" />
      }
    />
  );
}
