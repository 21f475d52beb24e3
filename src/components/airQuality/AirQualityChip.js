import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { useAirQualitySummary } from '../../hooks/useAirQualityLabel';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { AqiMark } from './AqiMark';

/** The air reading on Today. It shows the cache and never waits for the network. */
export function AirQualityChip() {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const { aqi, chipLabel, detail } = useAirQualitySummary();
  return (
    <Touchable
      accessibilityHint="Opens Air Quality"
      onPress={() => navigation.navigate('AirQuality')}
      style={[styles.chip, { backgroundColor: colors.surface }]}
    >
      {aqi === null ? (
        <Icon name="weather-windy" color={colors.primary} />
      ) : (
        <AqiMark aqi={aqi} size={24} />
      )}
      <View style={styles.text}>
        <AppText variant="secondaryStrong" color={colors.heading}>
          {chipLabel}
        </AppText>
        {detail !== null && <AppText variant="secondary">{detail}</AppText>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm - 2,
    paddingLeft: SPACING.md - 2,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
  text: { flexShrink: 1 },
});
