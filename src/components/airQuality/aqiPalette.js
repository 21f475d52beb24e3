const DARK_ICON_COLOR = '#10201C';
const LIGHT_ICON_COLOR = '#FFFFFF';

/** AirNow requires EPA's official `color` for each category, so it is the same in both themes. */
export const AQI_PALETTE = {
  good: { color: '#00E400', icon: 'leaf', iconColor: DARK_ICON_COLOR },
  moderate: {
    color: '#FFFF00',
    icon: 'weather-hazy',
    iconColor: DARK_ICON_COLOR,
  },
  sensitive: { color: '#FF7E00', icon: 'lungs', iconColor: DARK_ICON_COLOR },
  unhealthy: {
    color: '#FF0000',
    icon: 'exclamation-thick',
    iconColor: LIGHT_ICON_COLOR,
  },
  veryUnhealthy: {
    color: '#8F3F97',
    icon: 'alert',
    iconColor: LIGHT_ICON_COLOR,
  },
  hazardous: {
    color: '#7E0023',
    icon: 'alert-octagon',
    iconColor: LIGHT_ICON_COLOR,
  },
};
