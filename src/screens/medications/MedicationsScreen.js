import { Banner } from '../../components/common/Banner';
import { BannerScreen } from '../../components/common/BannerScreen';

export function MedicationsScreen() {
  return (
    <BannerScreen
      banner={
        <Banner
          title="My Medications"
          subtitle="All in one place"
          pose="inhaler"
        />
      }
    />
  );
}
