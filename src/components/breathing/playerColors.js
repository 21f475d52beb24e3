/** The player is dark in both themes. Its text uses the dark color scheme. */
export const PLAYER_COLORS = {
  gradient: ['#0B3B36', '#0A473E', '#092E2B'],
  progressText: '#B5EDDF',
  ringTrack: 'rgba(255, 255, 255, 0.16)',
  ringByPhaseKind: { inhale: '#9BE5D3', exhale: '#FFD966', rest: '#CFC3FA' },
  petal: 'rgba(127, 214, 194, 0.17)',
  figureBackground: '#F6F2EA',
  pendingFootprint: 'rgba(255, 255, 255, 0.28)',
};
