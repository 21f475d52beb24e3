import { StyleSheet, View } from 'react-native';
import { MIN_CONTROL_HEIGHT, RADIUS, SPACING } from '../../config/layout';
import { checkWordsFit } from '../../config/typography';
import { useAppTheme } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

const LEADING_WIDTH = 60;

/**
 * A row of a ListCard: an icon badge (or `leading`), a title, a subtitle, `children` below them,
 * and `trailing`, which defaults to a chevron when the row is pressable. At large text sizes, or
 * when a word of the title does not fit beside `trailingWidthEm`, the text moves below both.
 */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  trailingWidthEm = 2,
  onPress,
  style,
  children,
  ...containerProps
}) {
  const { fonts, isLargeText, windowWidth } = useAppTheme();
  const Container = onPress ? Touchable : View;
  const leadingElement = icon ? <IconBadge icon={icon} tone={tone} /> : leading;
  const trailingElement =
    trailing ?? (onPress && <Icon name="chevron-right" size={26} />);
  const textBlock = (
    <View style={[styles.text, !isLargeText && styles.inlineText]}>
      <AppText variant="bodyStrong">{title}</AppText>
      {Boolean(subtitle) && <AppText variant="secondary">{subtitle}</AppText>}
      {children}
    </View>
  );

  const reservedWidth =
    (leadingElement ? LEADING_WIDTH : 0) +
    trailingWidthEm * fonts.body.fontSize;
  if (
    !isLargeText &&
    checkWordsFit(fonts.bodyStrong, String(title), windowWidth, reservedWidth)
  ) {
    return (
      <Container
        onPress={onPress}
        style={[styles.container, styles.row, style]}
        {...containerProps}
      >
        {leadingElement}
        {textBlock}
        {trailingElement}
      </Container>
    );
  }
  return (
    <Container
      onPress={onPress}
      style={[styles.container, style]}
      {...containerProps}
    >
      {leadingElement && (
        <View style={[styles.row, styles.accessories]}>
          {leadingElement}
          {trailingElement}
        </View>
      )}
      {textBlock}
      {!leadingElement && trailing && (
        <View style={styles.row}>{trailing}</View>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: MIN_CONTROL_HEIGHT,
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  accessories: {
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    gap: SPACING.sm,
  },
  text: { gap: 2 },
  inlineText: { flex: 1 },
});
