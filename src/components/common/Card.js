import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { Divider } from './Divider';
import { Touchable } from './Touchable';

/** A rounded surface, tinted when it has a `tone` and pressable when it has `onPress`. */
export function Card({ tone, onPress, style, children, ...containerProps }) {
  const { colors, tones } = useAppTheme();
  const Container = onPress ? Touchable : View;
  const surfaceStyle = tone
    ? { backgroundColor: tones[tone].container }
    : {
        backgroundColor: colors.surface,
        boxShadow: `0 2px 8px ${colors.shadow}`,
      };
  return (
    <Container
      onPress={onPress}
      style={[styles.card, surfaceStyle, style]}
      {...containerProps}
    >
      {children}
    </Container>
  );
}

/** A card of rows, such as ListRow, with a divider between each two. */
export function ListCard({ children }) {
  return (
    <Card style={styles.list}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.md },
  list: { padding: 0, gap: 0 },
  divider: { marginHorizontal: SPACING.lg },
});
