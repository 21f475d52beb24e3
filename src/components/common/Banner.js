import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SKY_COLORS } from '../../config/colors';
import { RADIUS, SPACING } from '../../config/layout';
import { ThemeScope, useAppTheme } from '../../context/ThemeContext';
import { getSkyPhase } from '../../domain/sky';
import { useClockValue } from '../../hooks/useNow';
import { AnimatedMascot } from '../illustrations/mascot/AnimatedMascot';
import { Landscape } from '../sky/Landscape';
import { AppText } from './AppText';
import { ContentColumn } from './ContentColumn';
import { FocusedStatusBar } from './FocusedStatusBar';

const MAX_MASCOT_SIZE = 120;
// The meadow image scales with a wider window, so its visible height must too.
const MAX_PHONE_WIDTH = 560;

function BannerTitle({ title, titleVariant, subtitle, action }) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.titleRow}>
      <View style={styles.titles}>
        <AppText variant={titleVariant} isHeading testID="banner-title">
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText color={colors.heading}>{subtitle}</AppText>
        )}
      </View>
      {action}
    </View>
  );
}

/**
 * A title on the sky of the current hour, above the meadow and the mascot. It grows with its text.
 * `header` goes above the title, `action` beside it, and `children` on the meadow beside the mascot.
 */
export function Banner({
  title,
  titleVariant = 'title',
  subtitle,
  pose,
  header,
  action,
  meadowHeight: phoneMeadowHeight = 104,
  children,
}) {
  const skyPhase = useClockValue(getSkyPhase);
  const { windowWidth } = useAppTheme();
  const meadowHeight =
    phoneMeadowHeight * Math.max(1, windowWidth / MAX_PHONE_WIDTH);
  const insets = useSafeAreaInsets();
  const paddingTop = header
    ? insets.top
    : Math.max(insets.top + SPACING.sm, SPACING.xl);
  return (
    <ThemeScope colorScheme={SKY_COLORS[skyPhase].colorScheme}>
      <View testID="banner" style={[styles.banner, { paddingTop }]}>
        <FocusedStatusBar />
        <Landscape
          skyPhase={skyPhase}
          meadowHeight={meadowHeight + RADIUS.sheet}
        />
        <ContentColumn style={styles.column}>
          {header}
          <BannerTitle
            title={title}
            titleVariant={titleVariant}
            subtitle={subtitle}
            action={action}
          />
          <View style={[styles.meadowRow, { minHeight: meadowHeight }]}>
            <View style={styles.meadowContent}>{children}</View>
            <View testID="banner-mascot">
              <AnimatedMascot
                pose={pose}
                size={Math.min(meadowHeight, MAX_MASCOT_SIZE)}
              />
            </View>
          </View>
        </ContentColumn>
      </View>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  banner: { paddingBottom: RADIUS.sheet },
  column: { gap: 0 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  titles: { flex: 1 },
  meadowRow: { flexDirection: 'row', alignItems: 'flex-end' },
  meadowContent: {
    flex: 1,
    alignItems: 'flex-start',
    paddingBottom: SPACING.md,
  },
});
