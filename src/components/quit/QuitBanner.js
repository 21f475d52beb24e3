import { useNavigation } from '@react-navigation/native';
import { MILESTONES } from '../../content/milestones';
import { QUIT_GUIDE } from '../../content/trackerGuides';
import { ThemeScope, useAppTheme } from '../../context/ThemeContext';
import { getLocalDate } from '../../domain/dates';
import { formatDate } from '../../utils/formatDate';
import { formatDurationParts, formatQuitStatus } from '../../utils/formatQuit';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ScreenHeader } from '../common/ScreenHeader';

// The header's title shares its row with two buttons.
const MAX_HEADER_TEXT_SCALE = 1.5;

// On a phone, the line height of nested text can apply to the whole line and clip the larger text.
function MinorUnitText({ text }) {
  const { lineHeight } = useAppTheme().fonts.display;
  return (
    <AppText variant="subheading" style={{ lineHeight }}>
      {text.replace(' ', '\u00A0')}
    </AppText>
  );
}

function getBannerProps({ quitState, progress, now }) {
  if (!quitState) {
    return {
      title: 'One day at a time',
      subtitle: 'See what quitting can do',
      pose: 'wave',
    };
  }
  const dateText = formatDate(quitState.localDate, getLocalDate(now));
  if (!progress.hasStarted) {
    return {
      title: formatQuitStatus(quitState, now),
      subtitle: `Your quit date is ${dateText}`,
      pose: 'wave',
    };
  }
  const [majorPart, minorPart] = formatDurationParts(progress);
  return {
    title: (
      <>
        {majorPart} {minorPart && <MinorUnitText text={minorPart} />}
      </>
    ),
    titleVariant: 'display',
    subtitle: `smoke-free since ${dateText}`,
    pose: 'cheer',
  };
}

function getListenText(quitState, now) {
  return [
    quitState && `${formatQuitStatus(quitState, now)}.`,
    ...MILESTONES.map(({ title, body }) => `After ${title}: ${body}`),
    QUIT_GUIDE.body,
    `${QUIT_GUIDE.oxygenWarningTitle}.`,
    QUIT_GUIDE.oxygenWarning,
  ]
    .filter(Boolean)
    .join(' ');
}

/** The Quit Smoking header, with the live counter once the quit date has passed. */
export function QuitBanner({ quitState, progress, now }) {
  const navigation = useNavigation();
  const { isCompact, isLargeText } = useAppTheme();
  return (
    <Banner
      header={
        <ThemeScope maxTextScale={MAX_HEADER_TEXT_SCALE}>
          <ScreenHeader
            title="Quit Smoking"
            listenText={getListenText(quitState, now)}
          />
        </ThemeScope>
      }
      meadowHeight={116}
      {...getBannerProps({ quitState, progress, now })}
    >
      {quitState && !isLargeText && (
        <Button
          label="Change date"
          icon={isCompact ? null : 'pencil-outline'}
          variant="surface"
          onPress={() => navigation.navigate('QuitForm')}
        />
      )}
    </Banner>
  );
}
