import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { useDeferredMount } from '../../hooks/useDeferredMount';
import { ContentColumn } from './ContentColumn';
import { FocusedStatusBar } from './FocusedStatusBar';

/**
 * The frame of a screen that starts with a picture `banner`; `children` scroll on a sheet below it.
 * A new `scrollKey` scrolls back to the banner. With `isContentDeferred`, the banner renders first.
 */
export function BannerScreen({
  banner,
  scrollKey,
  isContentDeferred = true,
  children,
}) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isContentMounted = useDeferredMount(isContentDeferred);
  const scrollViewRef = useRef(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const backgroundStyle = { backgroundColor: colors.background };
  useScrollToTop(scrollViewRef);
  useEffect(() => {
    if (scrollKey !== undefined) {
      scrollViewRef.current.scrollTo({ y: 0, animated: false });
    }
  }, [scrollKey]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, backgroundStyle]}
    >
      <ScrollView
        ref={scrollViewRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={50}
        onScroll={event =>
          setIsScrolled(event.nativeEvent.contentOffset.y > SPACING.lg)
        }
      >
        {banner}
        <View
          style={[
            styles.sheet,
            backgroundStyle,
            { paddingBottom: SPACING.xl + insets.bottom },
          ]}
        >
          <ContentColumn>{isContentMounted && children}</ContentColumn>
        </View>
      </ScrollView>
      {isScrolled && (
        <View
          style={[
            styles.statusBarCover,
            backgroundStyle,
            { height: insets.top },
          ]}
        >
          <FocusedStatusBar />
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  sheet: {
    marginTop: -RADIUS.sheet,
    paddingTop: SPACING.gutter,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  statusBarCover: { position: 'absolute', top: 0, left: 0, right: 0 },
});
