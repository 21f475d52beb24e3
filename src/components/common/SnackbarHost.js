import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import {
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_TARGET,
  RADIUS,
  SPACING,
} from '../../config/layout';
import { SnackbarContext } from '../../context/SnackbarContext';
import { ThemeScope, useAppTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const DURATION_MS = 8000;
// Clears the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 80;

function SnackbarContent({ message, onUndo, onDismiss }) {
  const { colors, isLargeText } = useAppTheme();
  useAnnouncement(message);

  function handleUndo() {
    onDismiss();
    onUndo();
  }

  return (
    <View style={!isLargeText && styles.row}>
      <AppText
        color={colors.inverseOnSurface}
        style={!isLargeText && styles.inlineMessage}
      >
        {message}
      </AppText>
      <View style={[styles.row, !isLargeText && styles.inlineActions]}>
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

/** Shows the latest message passed to `useSnackbar()` above `children`. */
export function SnackbarHost({ initialMessage, children }) {
  const [snackbar, setSnackbar] = useState(
    initialMessage && { message: initialMessage, id: 0 },
  );
  const handleDismiss = () => setSnackbar(null);
  const showSnackbar = useCallback(({ message, onUndo }) => {
    setSnackbar(previous => ({
      message,
      onUndo,
      id: (previous?.id ?? 0) + 1,
    }));
  }, []);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {snackbar && (
        <ThemeScope maxTextScale={1.5}>
          <Snackbar
            key={snackbar.id}
            visible
            duration={DURATION_MS}
            onDismiss={handleDismiss}
            wrapperStyle={styles.wrapper}
            style={styles.snackbar}
          >
            <SnackbarContent
              message={snackbar.message}
              onUndo={snackbar.onUndo}
              onDismiss={handleDismiss}
            />
          </Snackbar>
        </ThemeScope>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  wrapper: {
    bottom: BOTTOM_OFFSET,
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  snackbar: { borderRadius: RADIUS.control },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  inlineMessage: { flex: 1 },
  inlineActions: { margin: -SPACING.sm, marginLeft: 0 },
  action: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
