import { memo } from 'react';
import { View } from 'react-native';
import { FigureContext } from './figureLayers';
import { KneeLifts, ToeLifts } from './legMovements';
import {
  ChestOpener,
  NeckTurns,
  ShoulderRolls,
  TrunkTurns,
} from './upperBodyMovements';

const MOVEMENTS = {
  shoulderRolls: ShoulderRolls,
  neckTurns: NeckTurns,
  chestOpener: ChestOpener,
  trunkTurns: TrunkTurns,
  kneeLifts: KneeLifts,
  toeLifts: ToeLifts,
};

/** A seated person who does the movement `movementId` in time with the pacer's `motion`. */
export const MovementFigure = memo(function MovementFigureView({
  movementId,
  size,
  motion,
}) {
  const Movement = MOVEMENTS[movementId];
  return (
    <View
      testID={`movement-${movementId}`}
      style={{ width: size, height: size }}
    >
      <FigureContext value={{ size, motion }}>
        <Movement />
      </FigureContext>
    </View>
  );
});
