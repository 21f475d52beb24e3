import LinearGradient from 'react-native-linear-gradient';

/** A childless top-to-bottom gradient with evenly spaced `colors`. */
export function Gradient({ colors, style }) {
  return <LinearGradient colors={colors} style={style} />;
}
