import { RecentSessions } from '../../components/breathing/RecentSessions';
import { TechniqueCard } from '../../components/breathing/TechniqueCard';
import { Banner } from '../../components/common/Banner';
import { BannerScreen } from '../../components/common/BannerScreen';
import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { SectionHeader } from '../../components/common/SectionHeader';
import { TECHNIQUES } from '../../content/techniques';

export function BreatheScreen({ navigation }) {
  return (
    <BannerScreen
      banner={
        <Banner
          title="Breathe & Move"
          subtitle="One calm step at a time"
          pose="exhale"
        />
      }
    >
      {TECHNIQUES.map(technique => (
        <TechniqueCard key={technique.id} technique={technique} />
      ))}
      <SectionHeader title="When breathing is hard" />
      <ListCard>
        <ListRow
          icon="weather-windy"
          title="Short of breath?"
          subtitle="Breathe with me now"
          onPress={() => navigation.navigate('RescueBreathing')}
        />
        <ListRow
          icon="seat-recline-normal"
          tone="blue"
          title="Recovery positions"
          subtitle="Ways to sit, stand or lie down"
          onPress={() => navigation.navigate('RecoveryPositions')}
        />
      </ListCard>
      <SectionHeader title="Recent sessions" />
      <RecentSessions />
    </BannerScreen>
  );
}
