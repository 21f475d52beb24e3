import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconBadge } from './IconBadge';

/** A large labelled link for a Grid. */
export function Tile({ icon, tone, title, subtitle, onPress }) {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <IconBadge icon={icon} tone={tone} />
      <View>
        <AppText variant="bodyStrong">{title}</AppText>
        {Boolean(subtitle) && <AppText variant="secondary">{subtitle}</AppText>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: SPACING.sm, paddingRight: SPACING.sm },
});
