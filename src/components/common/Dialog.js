import {
  NavigationContext,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { RADIUS, SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { useDialogRegistration } from './DialogHost';

function DialogContent({ title, message, children }) {
  const scrollViewRef = useRef(null);
  useDialogRegistration();
  useAnnouncement(title);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  // At large text sizes the buttons can be out of view, and only the indicator shows that.
  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      persistentScrollbar
      onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
    >
      <View role="dialog" aria-modal aria-label={title} style={styles.content}>
        <AppText variant="subheading" isHeading>
          {title}
        </AppText>
        {Boolean(message) && <AppText>{message}</AppText>}
        {children}
      </View>
    </ScrollView>
  );
}

/** A modal dialog. It is open while it is mounted on the focused screen. Text fields belong on a screen. */
export function Dialog({ onDismiss, ...contentProps }) {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  if (!useIsFocused()) {
    return null;
  }
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Close dialog"
        style={styles.wrapper}
        contentContainerStyle={[
          styles.dialog,
          { backgroundColor: colors.surface },
        ]}
      >
        {/* A portal renders outside the screen's navigation context. */}
        <NavigationContext value={navigation}>
          <DialogContent {...contentProps} />
        </NavigationContext>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignItems: 'center', padding: SPACING.lg },
  dialog: {
    width: '100%',
    maxWidth: 440,
    maxHeight: '100%',
    borderRadius: RADIUS.sheet,
  },
  content: { gap: SPACING.md, padding: SPACING.gutter },
});
