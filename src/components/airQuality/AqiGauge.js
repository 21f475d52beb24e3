import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useAppTheme } from '../../context/ThemeContext';
import { AQI_CATEGORIES, getAqiCategory } from '../../domain/airQuality';
import { AppText } from '../common/AppText';
import { AQI_PALETTE } from './aqiPalette';

const WIDTH = 280;
const HEIGHT = 158;
const CENTER = WIDTH / 2;
const ARC_RADIUS = 120;
const ARC_WIDTH = 22;
const SEGMENT_GAP = 0.03;
const MAX_INNER_TEXT_SCALE = 1.4;

/** `position` counts categories from the left end of the arc: 1.5 is the middle of the second. */
function getArcPoint(position) {
  const angle = (Math.PI * position) / AQI_CATEGORIES.length;
  return {
    cx: CENTER - ARC_RADIUS * Math.cos(angle),
    cy: CENTER - ARC_RADIUS * Math.sin(angle),
  };
}

function getSegmentPath(index) {
  const start = getArcPoint(index + SEGMENT_GAP);
  const end = getArcPoint(index + 1 - SEGMENT_GAP);
  return `M${start.cx} ${start.cy}A${ARC_RADIUS} ${ARC_RADIUS} 0 0 1 ${end.cx} ${end.cy}`;
}

function getMarkerPosition(aqi, category) {
  const fraction =
    (aqi - category.minAqi) / (category.maxAqi - category.minAqi);
  return AQI_CATEGORIES.indexOf(category) + Math.min(fraction, 1);
}

/** A half circle with one segment for each category, a marker at `aqi`, and the number inside. */
export function AqiGauge({ aqi }) {
  const { colors, isLargeText, textScale } = useAppTheme();
  const isTextInside = !isLargeText && textScale <= MAX_INNER_TEXT_SCALE;
  const category = getAqiCategory(aqi);
  const marker = getArcPoint(getMarkerPosition(aqi, category));
  return (
    <View
      accessible
      role="img"
      aria-label={`Air Quality Index ${aqi}`}
      style={styles.gauge}
    >
      <View style={styles.dial}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Circle
            {...getArcPoint(SEGMENT_GAP)}
            r={ARC_WIDTH / 2}
            fill={AQI_PALETTE.good.color}
          />
          <Circle
            {...getArcPoint(AQI_CATEGORIES.length - SEGMENT_GAP)}
            r={ARC_WIDTH / 2}
            fill={AQI_PALETTE.hazardous.color}
          />
          {AQI_CATEGORIES.map(({ id }, index) => (
            <Path
              key={id}
              d={getSegmentPath(index)}
              fill="none"
              stroke={AQI_PALETTE[id].color}
              strokeWidth={ARC_WIDTH}
            />
          ))}
          <Circle {...marker} r={19.5} fill={colors.surface} />
          <Circle
            {...marker}
            r={13.5}
            fill={AQI_PALETTE[category.id].color}
            stroke={colors.heading}
            strokeWidth={5}
          />
        </Svg>
      </View>
      <View style={isTextInside && styles.innerText}>
        <AppText variant="display" align="center">
          {aqi}
        </AppText>
        <AppText variant="secondary" align="center">
          Air Quality Index
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: '100%', maxWidth: WIDTH, alignSelf: 'center' },
  dial: { width: '100%', aspectRatio: WIDTH / HEIGHT },
  innerText: { position: 'absolute', left: 0, right: 0, bottom: '6%' },
});
