import { Banner } from '../../components/common/Banner';
import { BannerScreen } from '../../components/common/BannerScreen';

export function BreatheScreen() {
  return (
    <BannerScreen
      banner={
        <Banner
          title="Breathe & Move"
          subtitle="One calm step at a time"
          pose="exhale"
        />
      }
    />
  );
}
