import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { useDeferredMount } from '../../hooks/useDeferredMount';
import { AppText } from './AppText';
import { ContentColumn } from './ContentColumn';
import { Divider } from './Divider';
import { FocusedStatusBar } from './FocusedStatusBar';
import { ScreenHeader } from './ScreenHeader';

/**
 * The frame of every screen without a picture banner: header, scrolling content, and a `footer`
 * that stays above the keyboard. At large text sizes the title scrolls with the content, and
 * `largeTextFooterPosition` puts the footer at its 'start' or 'end', or keeps it 'pinned'.
 * A new `scrollKey` remounts the content at its top. `background` is drawn behind everything.
 * Other props go to ScreenHeader.
 */
export function Screen({
  title,
  footer,
  largeTextFooterPosition = 'end',
  scrollKey,
  scrollViewRef,
  background,
  children,
  ...headerProps
}) {
  const { colors, isLargeText } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isContentMounted = useDeferredMount();
  const footerPosition = isLargeText ? largeTextFooterPosition : 'pinned';
  const hasFooterAt = position =>
    isContentMounted && Boolean(footer) && footerPosition === position;
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {isContentMounted && background}
      <FocusedStatusBar />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ContentColumn>
          <ScreenHeader title={isLargeText ? null : title} {...headerProps} />
        </ContentColumn>
        {isContentMounted && (
          <ScrollView
            key={scrollKey}
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrollContent}
          >
            <ContentColumn style={styles.content}>
              {isLargeText && Boolean(title) && (
                <AppText variant="secondaryStrong" isHeading>
                  {title}
                </AppText>
              )}
              {hasFooterAt('start') && footer}
              {children}
              {hasFooterAt('end') && footer}
            </ContentColumn>
          </ScrollView>
        )}
        {hasFooterAt('pinned') && (
          <>
            {!background && <Divider />}
            <ContentColumn style={styles.footer}>{footer}</ContentColumn>
          </>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
  footer: { paddingVertical: SPACING.md },
});
