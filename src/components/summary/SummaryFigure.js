import { StyleSheet, View } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from '../../config/layout';
import { NONE_RECORDED } from '../../content/summary';
import { useAppTheme } from '../../context/ThemeContext';
import { layoutFigure } from '../../utils/summary/layoutFigure';
import { DateAxis } from '../charts/DateAxis';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { FigurePlot } from './FigurePlot';
import { SummarySection } from './SummarySection';

const TICK_LABEL_WIDTH_EM = 3.6;

function formatCaption({ id, caption, isEmpty }) {
  if (isEmpty) {
    return NONE_RECORDED;
  }
  return id === 'spo2'
    ? `${caption}. A dot is on oxygen, and a ring is room air.`
    : caption;
}

/** Four panels over the same 30 days. The sections after it give their values as text. */
export function SummaryFigure({ summary }) {
  const { fonts, windowWidth } = useAppTheme();
  const width =
    Math.min(windowWidth, MAX_CONTENT_WIDTH) -
    2 * (SPACING.gutter + SPACING.lg) -
    fonts.axis.fontSize * TICK_LABEL_WIDTH_EM;
  const { panels, dayWidth } = layoutFigure(summary, {
    width,
    rowHeight: fonts.axis.lineHeight,
  });
  return (
    <SummarySection
      title="30-day chart"
      isEmpty={panels.every(panel => panel.isEmpty)}
    >
      <ListCard>
        {panels.map(panel => (
          <ListRow
            key={panel.id}
            title={panel.title}
            subtitle={formatCaption(panel)}
          >
            {!panel.isEmpty && (
              <>
                <FigurePlot panel={panel} width={width} dayWidth={dayWidth} />
                <View aria-hidden style={[styles.dateAxis, { width }]}>
                  <DateAxis range={summary.range} />
                </View>
              </>
            )}
          </ListRow>
        ))}
      </ListCard>
    </SummarySection>
  );
}

const styles = StyleSheet.create({ dateAxis: { alignSelf: 'flex-end' } });
