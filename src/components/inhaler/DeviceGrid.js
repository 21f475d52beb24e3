import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Grid } from '../common/Grid';
import { InhalerPortrait } from '../illustrations/inhalers/InhalerPortrait';

/** Picture tiles that open the coach for one of `devices`, which may include a device type. */
export function DeviceGrid({ devices }) {
  const navigation = useNavigation();
  return (
    <Grid>
      {devices.map(({ id, title, description }) => (
        <Card
          key={id}
          label={`${title}, ${description}`}
          onPress={() => navigation.push('InhalerCoach', { deviceId: id })}
          style={styles.tile}
        >
          <InhalerPortrait deviceId={id} size={112} />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="secondary">{description}</AppText>
          </View>
        </Card>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: SPACING.sm, gap: SPACING.xs },
  text: { padding: SPACING.xs },
});
