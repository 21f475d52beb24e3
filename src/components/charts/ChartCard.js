import { useAppTheme } from '../../context/ThemeContext';
import { formatChartSummary } from '../../utils/formatChart';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ChartLegend } from './ChartLegend';
import { ChartValues } from './ChartValues';
import { LineChart } from './LineChart';

/** A chart with its title, legend, summary sentence and text equivalent. `children` follow the title. */
export function ChartCard({ chart, range, children }) {
  const { title, tone, points, axis, threshold, formatPoint } = chart;
  const color = useAppTheme().tones[tone].content;
  const series = chart.series.filter(item => item.points.length > 0);
  const hasPoints = points.length > 0;
  const legendItems = series
    .filter(({ label }) => label)
    .map(({ label, isHollow }) => ({
      label,
      marker: (
        <Icon
          name={isHollow ? 'circle-outline' : 'circle'}
          size={16}
          color={color}
        />
      ),
    }));

  return (
    <Card>
      <AppText variant="subheading" isHeading>
        {title}
      </AppText>
      {children}
      {hasPoints && (
        <LineChart
          label={`${title} chart`}
          series={series}
          range={range}
          axis={axis}
          threshold={threshold}
          color={color}
        />
      )}
      {legendItems.length > 0 && <ChartLegend items={legendItems} />}
      <AppText variant="secondary">{formatChartSummary(chart)}</AppText>
      {hasPoints && (
        <ChartValues
          title={title}
          points={points}
          range={range}
          formatPoint={formatPoint}
        />
      )}
    </Card>
  );
}
