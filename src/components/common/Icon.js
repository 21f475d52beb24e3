import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useAppTheme } from '../../context/ThemeContext';

/** A decorative Material Design icon, or 'inhaler', which that set lacks. */
export const Icon = memo(function IconView({ name, size = 24, color }) {
  const { colors } = useAppTheme();
  const iconColor = color ?? colors.secondaryText;
  if (name === 'inhaler') {
    return (
      <Svg
        width={size}
        height={size}
        viewBox="0 0 24 24"
        fill={iconColor}
        aria-hidden
      >
        <Rect x={11.5} y={1.5} width={6} height={4} rx={1.2} />
        <Path d="M10 6.3h9V17a5 5 0 0 1-5 5H7.8v-7H10z" />
        <Rect x={3.8} y={14.5} width={3.2} height={8} rx={1.2} />
      </Svg>
    );
  }
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={iconColor}
      aria-hidden
    />
  );
});
