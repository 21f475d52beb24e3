import { Path } from 'react-native-svg';
import { useAppTheme } from '../../context/ThemeContext';
import { splitAtGaps } from '../../domain/charts';
import { createMarkerPath } from './createMarkerPath';

function createLinePath(points, getPosition) {
  return splitAtGaps(points)
    .map(segment => `M${segment.map(getPosition).join('L')}`)
    .join('');
}

/** One series: a solid line with filled markers, or when `isHollow` a dashed line with rings. */
export function ChartSeries({
  points,
  isHollow = false,
  color,
  threshold = -Infinity,
  markerRadius,
  getPosition,
}) {
  const { colors } = useAppTheme();

  function renderMarkers(markedPoints, markerColor) {
    return (
      markedPoints.length > 0 && (
        <Path
          d={createMarkerPath(markedPoints.map(getPosition), markerRadius)}
          fill={isHollow ? colors.surface : markerColor}
          stroke={markerColor}
          strokeWidth={markerRadius / 2}
        />
      )
    );
  }

  return (
    <>
      <Path
        d={createLinePath(points, getPosition)}
        fill="none"
        stroke={color}
        strokeWidth={isHollow ? 1.5 : 2.5}
        strokeDasharray={isHollow ? [4, 3] : undefined}
        strokeLinejoin="round"
      />
      {renderMarkers(
        points.filter(point => point.value >= threshold),
        color,
      )}
      {renderMarkers(
        points.filter(point => point.value < threshold),
        colors.error,
      )}
    </>
  );
}
