import { Pressable, StyleSheet } from 'react-native';

/** A pressable container that dims while it is pressed. */
export function Touchable({
  role = 'button',
  label,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
