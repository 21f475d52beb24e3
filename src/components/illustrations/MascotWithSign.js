import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Rect } from 'react-native-svg';
import { useAppTheme } from '../../context/ThemeContext';
import { Icon } from '../common/Icon';
import { Mascot } from './mascot/Mascot';

const WIDTH = 220;
const HEIGHT = 144;
const PALETTE = {
  wood: '#A9763F',
  board: '#FFF6E0',
  symbol: '#0B5A4E',
  grass: '#8DBB6B',
};

/** The mascot on the grass beside a signpost that shows `icon`. */
export function MascotWithSign({ icon }) {
  const { tones } = useAppTheme();
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Circle cx={104} cy={70} r={68} fill={tones.blue.container} />
        <Ellipse cx={110} cy={132} rx={100} ry={12} fill={PALETTE.grass} />
        <Rect
          x={158}
          y={70}
          width={10}
          height={64}
          rx={5}
          fill={PALETTE.wood}
        />
        <Rect
          x={125}
          y={14}
          width={76}
          height={68}
          rx={16}
          fill={PALETTE.board}
          stroke={PALETTE.wood}
          strokeWidth={5}
        />
      </Svg>
      <View style={styles.mascot}>
        <Mascot pose="wave" size={120} />
      </View>
      <View style={styles.symbol}>
        <Icon name={icon} size={44} color={PALETTE.symbol} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mascot: { position: 'absolute', left: 8, top: 20 },
  symbol: { position: 'absolute', left: 141, top: 26 },
});
