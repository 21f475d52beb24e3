import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/ThemeContext';
import { Icon } from './Icon';

/** An icon on a rounded square in one of the theme's tones. */
export const IconBadge = memo(function IconBadgeView({
  icon,
  tone = 'green',
  size = 48,
}) {
  const { content, container } = useAppTheme().tones[tone];
  return (
    <View
      style={[
        styles.badge,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: container,
        },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.58)} color={content} />
    </View>
  );
});

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
