import { Children } from 'react';
import { Text } from 'react-native-paper';
import { fitLongestWord } from '../../config/typography';
import { useAppTheme } from '../../context/ThemeContext';

const COLOR_ROLES = {
  display: 'heading',
  title: 'heading',
  heading: 'heading',
  subheading: 'heading',
  secondary: 'secondaryText',
  axis: 'secondaryText',
};

function getPlainText(children) {
  return Children.toArray(children)
    .map(child => (typeof child === 'object' ? ' ' : child))
    .join('');
}

/** All text in the app. `variant` names a style in config/typography, which is already scaled. */
export function AppText({
  variant = 'body',
  color,
  align,
  isHeading = false,
  style,
  children,
  ...textProps
}) {
  const { colors, fonts, isLargeText, windowWidth } = useAppTheme();
  return (
    <Text
      variant={variant}
      allowFontScaling={false}
      role={isHeading ? 'heading' : undefined}
      style={[
        { color: color ?? colors[COLOR_ROLES[variant] ?? 'text'] },
        align && { textAlign: align },
        isLargeText &&
          fitLongestWord(fonts[variant], getPlainText(children), windowWidth),
        style,
      ]}
      {...textProps}
    >
      {children}
    </Text>
  );
}
