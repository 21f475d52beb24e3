import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export function RescueButton() {
  const navigation = useNavigation();
  const { colors, isLargeText, isCompact } = useAppTheme();
  return (
    <Touchable
      label="Short of breath?"
      accessibilityHint="Starts guided breathing now"
      onPress={() => navigation.navigate('RescueBreathing')}
      style={[styles.button, { backgroundColor: colors.primary }]}
    >
      {!isCompact && (
        <Icon name="weather-windy" size={38} color={colors.onPrimary} />
      )}
      <View style={styles.text}>
        <AppText variant="subheading" color={colors.onPrimary}>
          Short of breath?
        </AppText>
        {!isLargeText && (
          <AppText variant="secondary" color={colors.onPrimary}>
            Breathe with me now
          </AppText>
        )}
      </View>
      <Icon name="play-circle" size={38} color={colors.onPrimary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    paddingLeft: SPACING.gutter,
    borderRadius: RADIUS.sheet,
  },
  text: { flex: 1 },
});
