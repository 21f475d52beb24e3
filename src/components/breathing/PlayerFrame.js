import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { Screen } from '../common/Screen';
import { PLAYER_COLORS } from './playerColors';

/** A Screen on the player's gradient. */
export function PlayerFrame(screenProps) {
  const { Gradient } = useServices();
  return (
    <Screen
      exitKind="close"
      background={
        <Gradient
          colors={PLAYER_COLORS.gradient}
          style={StyleSheet.absoluteFill}
        />
      }
      {...screenProps}
    />
  );
}
