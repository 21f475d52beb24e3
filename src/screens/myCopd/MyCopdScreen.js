import { Banner } from '../../components/common/Banner';
import { BannerScreen } from '../../components/common/BannerScreen';

export function MyCopdScreen() {
  return (
    <BannerScreen
      banner={
        <Banner title="My COPD" subtitle="Notice changes early" pose="chart" />
      }
    />
  );
}
