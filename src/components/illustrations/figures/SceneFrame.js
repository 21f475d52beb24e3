import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { RADIUS } from '../../../config/layout';
import { useAppTheme } from '../../../context/ThemeContext';
import { SCENE_COLORS } from './palette';

/** A tinted panel for a drawing 320 units wide. The text beside it describes it to screen readers. */
export function SceneFrame({ tone, children }) {
  const { dark, tones } = useAppTheme();
  return (
    <View
      aria-hidden
      style={[styles.panel, { backgroundColor: tones[tone].container }]}
    >
      <View style={styles.scene}>
        <Svg width="100%" height="100%" viewBox="0 16 320 220">
          <Circle
            cx={160}
            cy={126}
            r={96}
            fill={dark ? SCENE_COLORS.darkHalo : SCENE_COLORS.halo}
          />
          {children}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', borderRadius: RADIUS.card },
  scene: { width: '100%', maxWidth: 400, aspectRatio: 320 / 220 },
});
