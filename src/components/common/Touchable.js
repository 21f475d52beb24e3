import { Pressable, StyleSheet } from 'react-native';
import { useIsInert } from '../../context/InertContext';

/** A pressable container that dims while it is pressed. */
export function Touchable({
  role = 'button',
  label,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const isInert = useIsInert();
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled || isInert}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
