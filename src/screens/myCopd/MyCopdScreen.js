import { Banner } from '../../components/common/Banner';
import { BannerScreen } from '../../components/common/BannerScreen';
import { ListCard } from '../../components/common/Card';
import { Grid } from '../../components/common/Grid';
import { ListRow } from '../../components/common/ListRow';
import { Tile } from '../../components/common/Tile';
import { TrafficLight } from '../../components/illustrations/TrafficLight';
import { useAppTheme } from '../../context/ThemeContext';
import { useToolSummaries } from '../../hooks/useToolSummaries';

const TOOLS_BY_ROUTE = {
  Readings: { title: 'Oxygen & Symptoms', icon: 'heart-pulse', tone: 'blue' },
  SputumLog: { title: 'Sputum Log', icon: 'water-outline', tone: 'amber' },
  AppointmentPrep: {
    title: 'Appointment Prep',
    icon: 'file-document-outline',
    tone: 'violet',
  },
  HealthCalendar: {
    title: 'Health Calendar',
    icon: 'calendar-month-outline',
    tone: 'green',
  },
  AirQuality: { title: 'Air Quality', icon: 'leaf', tone: 'green' },
  FoodScanner: { title: 'Food Scanner', icon: 'barcode-scan', tone: 'violet' },
  QuitSmoking: { title: 'Quit Smoking', icon: 'smoking-off', tone: 'blue' },
  Exacerbations: { title: 'Flare-up History', icon: 'history', tone: 'amber' },
};

function ToolLinks({ navigation }) {
  // In a compact layout, the word "Appointment" does not fit a half-width tile.
  const { isCompact } = useAppTheme();
  const ToolGroup = isCompact ? ListCard : Grid;
  const ToolLink = isCompact ? ListRow : Tile;
  const getSummary = useToolSummaries();
  const getLinkProps = routeName => ({
    subtitle: getSummary(routeName),
    onPress: () => navigation.navigate(routeName),
  });
  return (
    <>
      <ListCard>
        <ListRow
          leading={<TrafficLight />}
          title="Action Plan"
          {...getLinkProps('ActionPlan')}
        />
      </ListCard>
      <ToolGroup>
        {Object.entries(TOOLS_BY_ROUTE).map(([routeName, tool]) => (
          <ToolLink key={routeName} {...tool} {...getLinkProps(routeName)} />
        ))}
      </ToolGroup>
      <ListCard>
        <ListRow
          icon="card-account-details-outline"
          tone="red"
          title="Emergency Sheet"
          {...getLinkProps('EmergencySheet')}
        />
      </ListCard>
    </>
  );
}

/** The My COPD tab: a link to each tool, with its latest value. */
export function MyCopdScreen({ navigation }) {
  return (
    <BannerScreen
      banner={
        <Banner title="My COPD" subtitle="Notice changes early" pose="chart" />
      }
    >
      <ToolLinks navigation={navigation} />
    </BannerScreen>
  );
}
