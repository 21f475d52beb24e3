import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_TARGET,
  RADIUS,
  SPACING,
} from '../../config/layout';
import { useServices } from '../../context/ServicesContext';
import { useAppTheme } from '../../context/ThemeContext';
import { REPEAT_TAP_INTERVAL_MS } from '../../hooks/useRepeatTapGuard';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// Clears the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 88;

export function Snackbar({ message, onUndo, onDismiss }) {
  const { clock } = useServices();
  const shownAtRef = useRef(null);
  const { colors, isLargeText, windowWidth } = useAppTheme();
  const insets = useSafeAreaInsets();
  const frame = {
    bottom: BOTTOM_OFFSET + insets.bottom,
    width: Math.min(windowWidth, MAX_CONTENT_WIDTH) - SPACING.xl,
  };

  useEffect(() => {
    shownAtRef.current = clock.getNow();
  }, [clock, onUndo]);

  // Undo can appear under the finger, where the second tap of a tremor would hit it.
  function handleUndo() {
    if (
      Math.abs(clock.getNow() - shownAtRef.current) >= REPEAT_TAP_INTERVAL_MS
    ) {
      onDismiss();
      onUndo();
    }
  }

  return (
    <View
      role="status"
      style={[
        styles.snackbar,
        !isLargeText && styles.row,
        frame,
        { backgroundColor: colors.inverseSurface },
      ]}
    >
      <AppText
        color={colors.inverseOnSurface}
        style={!isLargeText && styles.inlineMessage}
      >
        {message}
      </AppText>
      <View style={styles.row}>
        {onUndo && (
          <Touchable label="Undo" onPress={handleUndo} style={styles.action}>
            <AppText variant="bodyStrong" color={colors.inversePrimary}>
              Undo
            </AppText>
          </Touchable>
        )}
        <Touchable
          label="Dismiss message"
          onPress={onDismiss}
          style={styles.action}
        >
          <Icon name="close" color={colors.inverseOnSurface} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    alignSelf: 'center',
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.control,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  inlineMessage: { flex: 1 },
  action: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
});
