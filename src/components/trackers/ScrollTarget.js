import { createContext, useContext, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { useAppTheme } from '../../context/ThemeContext';

// Leaves the control above the target on screen.
const TOP_OFFSET = 160;

export const ScrollViewRefContext = createContext(null);

/**
 * Scrolls `children` into view when a change to the form mounts them, so that a notice below the
 * screen's edge is seen before Save. It must be a direct child of the form's content column.
 */
export function ScrollTarget({ children }) {
  const scrollViewRef = useContext(ScrollViewRefContext);
  const { isReducedMotion } = useAppTheme();
  const { isDirty } = useFormState();
  const hasLayout = useRef(false);

  function handleLayout({ nativeEvent }) {
    if (isDirty && !hasLayout.current) {
      scrollViewRef.current?.scrollTo({
        y: Math.max(0, nativeEvent.layout.y - TOP_OFFSET),
        animated: !isReducedMotion,
      });
    }
    hasLayout.current = true;
  }

  return <View onLayout={handleLayout}>{children}</View>;
}
