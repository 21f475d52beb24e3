import { useAppTheme } from '../../context/ThemeContext';
import { Icon } from '../common/Icon';

/** Each zone's shape and theme tone, as the props of an IconBadge or ListRow. */
export const ZONE_BADGES = {
  green: { icon: 'check-circle', tone: 'green' },
  yellow: { icon: 'alert', tone: 'amber' },
  red: { icon: 'alert-octagon', tone: 'red' },
};

const COLOR_ROLES = {
  green: 'primary',
  yellow: 'warningGraphic',
  red: 'error',
};

/** A circle, triangle or octagon in the zone's color. It is decorative, so name the zone beside it. */
export function ZoneMark({ zone, size = 24, color }) {
  const { colors } = useAppTheme();
  return (
    <Icon
      name={ZONE_BADGES[zone].icon}
      size={size}
      color={color ?? colors[COLOR_ROLES[zone]]}
    />
  );
}
