import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { MAX_CONTENT_WIDTH, SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import {
  getTimeFraction,
  getValueFraction,
  listAxisTicks,
} from '../../domain/charts';
import { countDaysBetween } from '../../domain/dates';
import { AppText } from '../common/AppText';
import { ChartSeries } from './ChartSeries';
import { DateAxis } from './DateAxis';

const PLOT_HEIGHT = 168;
// Keeps a marker at the edge of the plot, and the label of the top tick, inside the chart.
const PLOT_PADDING = 8;
const VALUE_AXIS_WIDTH_EM = 2.2;
const CARD_INSET = 2 * (SPACING.gutter + SPACING.lg);

function scaleFraction(fraction, length) {
  return PLOT_PADDING + fraction * (length - 2 * PLOT_PADDING);
}

/**
 * Plots `series` over the days of `range`, and shades the values below `threshold`. It fills a
 * Card; taking its width from the window lets it draw in the first render, without measuring.
 */
export function LineChart({ label, series, range, axis, threshold, color }) {
  const { colors, tones, fonts, windowWidth } = useAppTheme();
  const axisWidth = fonts.axis.fontSize * VALUE_AXIS_WIDTH_EM;
  const width =
    Math.min(windowWidth, MAX_CONTENT_WIDTH) - CARD_INSET - axisWidth;
  const values = series.flatMap(({ points }) =>
    points.map(point => point.value),
  );
  const ticks = listAxisTicks(values, axis);
  const isDense = countDaysBetween(range.startDate, range.endDate) > 7;

  const getY = value =>
    scaleFraction(1 - getValueFraction(value, ticks), PLOT_HEIGHT);
  const getPosition = point => [
    scaleFraction(getTimeFraction(point, range), width),
    getY(point.value),
  ];
  const createGridLine = value => `M0,${getY(value)}H${width}`;

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View style={{ width: axisWidth }}>
        {ticks.map(tick => (
          <AppText
            key={tick}
            variant="axis"
            color={tick === threshold ? colors.error : undefined}
            style={[
              styles.tick,
              { top: getY(tick) - fonts.axis.lineHeight / 2 },
            ]}
          >
            {tick}
          </AppText>
        ))}
      </View>
      <View style={styles.plot}>
        <Svg
          width="100%"
          height={PLOT_HEIGHT}
          viewBox={`0 0 ${width} ${PLOT_HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Path
            d={ticks.map(createGridLine).join('')}
            stroke={colors.divider}
          />
          {threshold !== undefined && (
            <>
              <Rect
                y={getY(threshold)}
                width={width}
                height={getY(ticks[0]) - getY(threshold)}
                fill={tones.red.container}
              />
              <Path
                d={createGridLine(threshold)}
                stroke={colors.error}
                strokeDasharray={[5, 4]}
              />
            </>
          )}
          {series.map(({ points, isHollow }, index) => (
            <ChartSeries
              key={index}
              points={points}
              isHollow={isHollow}
              color={color}
              threshold={threshold}
              markerRadius={isDense ? 3 : 5}
              getPosition={getPosition}
            />
          ))}
        </Svg>
        <View style={styles.dateAxis}>
          <DateAxis range={range} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  tick: { position: 'absolute' },
  plot: { flex: 1 },
  dateAxis: { paddingHorizontal: PLOT_PADDING },
});
