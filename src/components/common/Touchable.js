import { TouchableRipple } from 'react-native-paper';

/** A pressable container whose press feedback is clipped to its rounded corners. */
export function Touchable({
  role = 'button',
  label,
  isDisabled = false,
  children,
  ...pressableProps
}) {
  return (
    <TouchableRipple
      borderless
      role={role}
      aria-label={label}
      disabled={isDisabled}
      {...pressableProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
