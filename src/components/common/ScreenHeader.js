import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, SPACING } from '../../config/layout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ListenButton } from './ListenButton';

const EXIT_BUTTONS = {
  back: { icon: 'arrow-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
};

/**
 * `exitKind` is 'back', 'close' or 'none', and `onExit` defaults to going back. The right side
 * holds `action`, or a Listen button that reads `listenText`.
 */
export const ScreenHeader = memo(function ScreenHeaderView({
  title,
  exitKind = 'back',
  onExit,
  listenText,
  action,
}) {
  const navigation = useNavigation();
  const exitButton = EXIT_BUTTONS[exitKind];
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {exitButton && (
          <IconButton
            {...exitButton}
            onPress={onExit ?? (() => navigation.goBack())}
          />
        )}
      </View>
      {Boolean(title) && (
        <AppText
          variant="bodyStrong"
          align="center"
          isHeading
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={styles.side}>
        {action ?? (Boolean(listenText) && <ListenButton text={listenText} />)}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  side: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET },
  title: { flex: 1 },
});
