import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import { SPACING } from '../../config/layout';
import { SPUTUM_SWATCHES } from '../../content/sputum';
import { useAppTheme } from '../../context/ThemeContext';
import { groupBy } from '../../domain/collections';
import { createMarkerPath } from '../charts/createMarkerPath';
import { AppText } from '../common/AppText';

const MARK_WIDTH_RATIO = 0.72;
const MAX_POINT_RADIUS = 5;

function getPointColors(category, { colors, tones }) {
  return (
    {
      roomAir: { fill: colors.surface, stroke: tones.blue.content },
      onOxygen: { fill: tones.blue.content, stroke: tones.blue.content },
      blood: { fill: colors.error, stroke: colors.error },
    }[category] ?? { fill: SPUTUM_SWATCHES[category], stroke: colors.outline }
  );
}

/** Draws one panel of layoutFigure, with its tick labels on the left. */
export function FigurePlot({
  panel: { height, ticks, bars, points },
  width,
  dayWidth,
}) {
  const theme = useAppTheme();
  const { colors, fonts } = theme;
  const markWidth = dayWidth * MARK_WIDTH_RATIO;
  return (
    <View aria-hidden style={styles.plot}>
      <View style={styles.labels}>
        {ticks.map(({ label, y }) => (
          <AppText
            key={label}
            variant="axis"
            style={[styles.label, { top: y - fonts.axis.lineHeight / 2 }]}
          >
            {label}
          </AppText>
        ))}
      </View>
      <Svg width={width} height={height}>
        {ticks.map(({ label, y, isThreshold }) => (
          <Line
            key={label}
            x2={width}
            y1={y}
            y2={y}
            stroke={isThreshold ? colors.error : colors.divider}
            strokeDasharray={isThreshold ? '4 3' : undefined}
          />
        ))}
        {bars.map(bar => (
          <Rect
            key={bar.x}
            x={bar.x - markWidth / 2}
            y={bar.y}
            width={markWidth}
            height={bar.height}
            rx={2}
            fill={colors.primary}
          />
        ))}
        {[...groupBy(points, point => point.category)].map(
          ([category, categoryPoints]) => (
            <Path
              key={category}
              d={createMarkerPath(
                categoryPoints.map(({ x, y }) => [x, y]),
                Math.min(markWidth / 2, MAX_POINT_RADIUS),
              )}
              strokeWidth={1.2}
              {...getPointColors(category, theme)}
            />
          ),
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', marginTop: SPACING.sm },
  labels: { flex: 1 },
  label: { position: 'absolute', right: SPACING.xs },
});
