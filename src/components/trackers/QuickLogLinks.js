import { useNavigation } from '@react-navigation/native';
import { Grid } from '../common/Grid';
import { Tile } from '../common/Tile';

/** Today's shortcuts to a new reading and a new sputum entry. */
export function QuickLogLinks() {
  const navigation = useNavigation();
  return (
    <Grid>
      <Tile
        icon="heart-pulse"
        tone="blue"
        title="Add reading"
        subtitle="Oxygen, pulse"
        onPress={() => navigation.navigate('ReadingForm')}
      />
      <Tile
        icon="water-outline"
        tone="amber"
        title="Log mucus"
        subtitle="Color, amount"
        onPress={() => navigation.navigate('SputumForm')}
      />
    </Grid>
  );
}
