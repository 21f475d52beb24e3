import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../config/layout';
import { MovementFigure } from '../illustrations/figures/MovementFigure';
import { Footprints } from './Footprints';
import { PacerMascot } from './PacerMascot';
import { PacerPetals } from './PacerPetals';
import { PhaseRing } from './PhaseRing';
import { PLAYER_COLORS } from './playerColors';

const PICTURE_SIZE_RATIO = 0.88;

function PacerPicture({ size, position, motion, countsSteps }) {
  const { kind, counts, stage } = position.phase;
  if (stage.movementId) {
    return (
      <View style={styles.figure}>
        <MovementFigure
          movementId={stage.movementId}
          size={size}
          motion={motion}
        />
      </View>
    );
  }
  return (
    <>
      <PacerPetals size={size} motion={motion} />
      {countsSteps ? (
        <Footprints
          size={size}
          stepCount={counts}
          stepNumber={position.countNumber}
          color={PLAYER_COLORS.ringByPhaseKind[kind]}
        />
      ) : (
        <PacerMascot size={size} phaseKind={kind} motion={motion} />
      )}
    </>
  );
}

/** A ring that fills once per phase, around the picture of that phase. The text beside it says the same. */
export function Pacer({ size, position, motion, countsSteps }) {
  return (
    <View
      testID="pacer"
      aria-hidden
      style={[styles.pacer, { width: size, height: size }]}
    >
      <PhaseRing
        size={size}
        motion={motion}
        color={PLAYER_COLORS.ringByPhaseKind[position.phase.kind]}
      />
      <PacerPicture
        size={Math.round(size * PICTURE_SIZE_RATIO)}
        position={position}
        motion={motion}
        countsSteps={countsSteps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pacer: { alignItems: 'center', justifyContent: 'center' },
  figure: {
    borderRadius: RADIUS.pill,
    backgroundColor: PLAYER_COLORS.figureBackground,
  },
});
