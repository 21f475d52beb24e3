import { Children, memo } from 'react';
// eslint-disable-next-line no-restricted-imports -- This is the one wrapper of Text.
import { Text } from 'react-native';
import { fitLongestWord } from '../../config/typography';
import { useAppTheme } from '../../context/ThemeContext';

function getPlainText(children) {
  return Children.toArray(children)
    .map(child => (typeof child === 'object' ? ' ' : child))
    .join('');
}

/** All text in the app. `variant` names a style in config/typography, which is already scaled. */
export const AppText = memo(function AppTextView({
  variant = 'body',
  color,
  align,
  isHeading = false,
  style,
  children,
  ...textProps
}) {
  const { fonts, textStyles, isLargeText, windowWidth } = useAppTheme();
  return (
    <Text
      allowFontScaling={false}
      role={isHeading ? 'heading' : undefined}
      style={[
        textStyles[variant],
        color && { color },
        align && { textAlign: align },
        (isLargeText || isHeading) &&
          fitLongestWord(fonts[variant], getPlainText(children), windowWidth),
        style,
      ]}
      {...textProps}
    >
      {children}
    </Text>
  );
});
