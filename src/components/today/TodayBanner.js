import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { ThemeScope, useAppTheme } from '../../context/ThemeContext';
import { getSkyPhase } from '../../domain/sky';
import { useClockValue, useToday } from '../../hooks/useNow';
import { useGetProfileQuery } from '../../store/profileApi';
import { formatWeekdayDate } from '../../utils/formatDate';
import { AirQualityChip } from '../airQuality/AirQualityChip';
import { Banner } from '../common/Banner';
import { IconButton } from '../common/IconButton';

const POSES = { sunrise: 'wave', day: 'idle', night: 'sleep' };
// These limits keep "Short of breath?" on the first screenful.
const MAX_TEXT_SCALE = 1.35;
const MAX_GREETED_NAME_LENGTH = 16;
const MAX_MEADOW_HEIGHT = 144;
const MEADOW_HEIGHT_RATIO = 0.17;

function getGreeting(now) {
  if (getSkyPhase(now) === 'night') {
    return 'Good evening';
  }
  return new Date(now).getHours() < 12 ? 'Good morning' : 'Good afternoon';
}

export function TodayBanner() {
  const navigation = useNavigation();
  const { isCompact, isLargeText } = useAppTheme();
  const { height } = useWindowDimensions();
  const today = useToday();
  const skyPhase = useClockValue(getSkyPhase);
  const greeting = useClockValue(getGreeting);
  const displayName = useGetProfileQuery().data?.displayName;
  const hasRoomForName =
    !isCompact && displayName?.length <= MAX_GREETED_NAME_LENGTH;
  return (
    <ThemeScope maxTextScale={MAX_TEXT_SCALE}>
      <Banner
        title={hasRoomForName ? `${greeting}, ${displayName}` : greeting}
        titleVariant="heading"
        subtitle={formatWeekdayDate(today)}
        pose={POSES[skyPhase]}
        meadowHeight={Math.min(
          Math.round(height * MEADOW_HEIGHT_RATIO),
          MAX_MEADOW_HEIGHT,
        )}
        action={
          <IconButton
            icon="cog-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        }
      >
        {!isLargeText && <AirQualityChip />}
      </Banner>
    </ThemeScope>
  );
}
