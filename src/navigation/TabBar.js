import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import {
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_TARGET,
  RADIUS,
  SPACING,
} from '../config/layout';
import { getTabLabelStyle } from '../config/typography';
import { useAppTheme } from '../context/ThemeContext';
import { runAfterNextFrame } from '../utils/runAfterNextFrame';

// `widthWeight` gives the longest word of each label room on a narrow phone.
const TAB_ITEMS = {
  Today: { label: 'Today', icon: 'weather-sunset-up', widthWeight: 1 },
  Medications: { label: 'My Medications', icon: 'pill', widthWeight: 1.45 },
  Breathe: { label: 'Breathe & Move', icon: 'weather-windy', widthWeight: 1.1 },
  Learn: {
    label: 'Learn',
    icon: 'book-open-page-variant-outline',
    widthWeight: 1,
  },
  MyCopd: { label: 'My COPD', icon: 'lungs', widthWeight: 1.15 },
};

const SINGLE_LINE_MAX_LENGTH = 7;

const TabButton = memo(function TabButtonView({ route, isSelected, onSelect }) {
  const { label, icon, widthWeight } = TAB_ITEMS[route.name];
  const { colors, tones, textScale, windowWidth } = useAppTheme();
  const color = isSelected ? colors.primary : colors.secondaryText;
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      label={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => onSelect(route)}
      style={[styles.tab, { flex: widthWeight }]}
    >
      <View
        collapsable={false}
        style={[
          styles.indicator,
          isSelected && { backgroundColor: tones.green.container },
        ]}
      >
        <Icon name={icon} size={26} color={color} />
      </View>
      <AppText
        variant={isSelected ? 'secondaryStrong' : 'secondary'}
        color={color}
        align="center"
        style={getTabLabelStyle(textScale, windowWidth)}
      >
        {label.length > SINGLE_LINE_MAX_LENGTH
          ? label.replace(' ', '\n')
          : label}
      </AppText>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }) {
  const { colors } = useAppTheme();
  const [pressedRoute, setPressedRoute] = useState(null);
  const selectedRoute = pressedRoute ?? state.routes[state.index];

  // The bar draws its selection first, because a tab's screen can be slow to render.
  useEffect(() => {
    if (!pressedRoute) {
      return undefined;
    }
    return runAfterNextFrame(() => {
      navigation.emit({
        type: 'tabPress',
        target: pressedRoute.key,
        canPreventDefault: true,
      });
      navigation.navigate(pressedRoute.name);
      setPressedRoute(null);
    });
  }, [navigation, pressedRoute]);

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.divider,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(route => (
          <TabButton
            key={route.key}
            route={route}
            isSelected={route.key === selectedRoute.key}
            onSelect={setPressedRoute}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
  },
  tab: {
    minWidth: MIN_TOUCH_TARGET,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
  },
  indicator: {
    width: 52,
    alignItems: 'center',
    paddingVertical: 3,
    borderRadius: RADIUS.control,
  },
});
