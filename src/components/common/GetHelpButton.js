import { RouteButton } from './RouteButton';

export function GetHelpButton({ label = 'Get help', variant = 'dangerTonal' }) {
  return (
    <RouteButton
      routeName="GetHelp"
      label={label}
      icon="lifebuoy"
      variant={variant}
    />
  );
}
