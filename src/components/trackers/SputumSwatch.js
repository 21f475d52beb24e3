import Svg, { Circle, Path } from 'react-native-svg';
import { SPUTUM_SWATCHES } from '../../content/sputum';
import { useAppTheme } from '../../context/ThemeContext';

/** A sample of a sputum color. It is decorative: text beside it must name the color. */
export function SputumSwatch({ color, size }) {
  const { colors } = useAppTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 40 40" aria-hidden>
      <Circle
        cx={20}
        cy={20}
        r={18.5}
        fill={SPUTUM_SWATCHES[color]}
        stroke={colors.outline}
        strokeWidth={2}
      />
      <Path
        d="M9 18a11 11 0 0 1 9-9"
        fill="none"
        stroke={SPUTUM_SWATCHES.white}
        strokeWidth={3}
        strokeLinecap="round"
        opacity={0.8}
      />
    </Svg>
  );
}
