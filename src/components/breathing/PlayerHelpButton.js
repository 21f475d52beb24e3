import { ThemeScope } from '../../context/ThemeContext';
import { RouteButton } from '../help/RouteButton';

/** The link to Get Help, in the light scheme so that it stands out on the dark player. */
export function PlayerHelpButton({ label = 'Get help' }) {
  return (
    <ThemeScope colorScheme="light">
      <RouteButton
        routeName="GetHelp"
        label={label}
        icon="lifebuoy"
        variant="dangerTonal"
      />
    </ThemeScope>
  );
}
