import { StyleSheet } from 'react-native';
import { COLOR_SCHEMES } from '../../config/colors';
import { ThemeScope, useAppTheme } from '../../context/ThemeContext';
import { ZoneHeading } from '../checkIn/ZoneHeading';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { EmergencyCallButton } from './CallButtons';

// The dark theme's error color is pink, so the panel keeps the light theme's red in both.
const { error: containerColor, onError: contentColor } =
  COLOR_SCHEMES.light.colors;

/**
 * A red panel with the emergency call, led by a `title` with the red zone's mark or by a larger
 * `statement`. At large text sizes the call precedes `message`, to stay on the first screenful.
 */
export function EmergencyPanel({ title, statement, message }) {
  const { isLargeText } = useAppTheme();
  const messageText = Boolean(message) && (
    <AppText color={contentColor}>{message}</AppText>
  );
  return (
    <ThemeScope colorScheme="light">
      <Card style={{ backgroundColor: containerColor }}>
        {statement ? (
          <AppText variant="title" color={contentColor} isHeading>
            {statement}
          </AppText>
        ) : (
          <ZoneHeading
            zone="red"
            title={title}
            variant="heading"
            color={contentColor}
          />
        )}
        {!isLargeText && messageText}
        <EmergencyCallButton
          variant="dangerSurface"
          style={styles.callButton}
        />
        {isLargeText && messageText}
      </Card>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({ callButton: { minHeight: 64 } });
