import { Circle, Ellipse, Path } from 'react-native-svg';
import { Stroke } from '../../Stroke';
import { HAIR, INK, LIPS, LUNG, PAPER, SKIN, SWEATER, WHITE } from '../palette';
import { Transform } from './shapes';

const MOUTH_PATHS = {
  closed: 'M0-2q7 1 14-2Q10 4 1 3-1 1 0-2z',
  pursed: 'M7 0Q1-9-4-6q-3 4 6 6-9 2-6 6Q1 9 7 0z',
  sealed: 'M9 0Q5-10-2-10q-4 2 0 4 6 2 6 6t-5 6q-3 3 2 4Q6 9 9 0z',
};

function Lung({ isMirrored }) {
  return (
    <Transform isMirrored={isMirrored}>
      <Path
        d="M6-18c0-14 12-12 20 0 7 11 11 26 9 38-2 9-11 4-19 2C8 20 6 16 6 8z"
        fill={LUNG.base}
      />
      <Stroke
        d="M0-30v16q2 6 14 10l7 14M14-4l10 1"
        color={LUNG.shade}
        width={4}
      />
    </Transform>
  );
}

function Torso() {
  return (
    <>
      <Path
        d="M-14 200v-70C-14 82-2 56 28 46l40-4c34 10 46 42 46 88v70z"
        fill={SWEATER.base}
      />
      <Path d="M30 16 66-8l2 52q-18 16-39 4z" fill={SKIN.base} />
      <Path d="M30 16 66-8v14Q54 32 29 37z" fill={SKIN.shade} />
      <Stroke d="M27 48q21 13 43-5" color={SWEATER.shade} width={7} />
    </>
  );
}

/** An older woman's head in profile, facing left, with its origin between the lips. */
export function Head({ mouth, isEyeClosed = false, ...transform }) {
  return (
    <Transform {...transform}>
      <Circle cx={88} cy={-62} r={17} fill={HAIR.shade} />
      <Path
        d="M20-80C7-74 2-62 3-48c0 8-8 16-10 22-2 6 3 8 8 9Q-1-4 3 10c-1 13 6 19 19 18C46 26 66 14 72-8l6-62z"
        fill={SKIN.base}
      />
      <Path
        d="M5-66C-2-84 22-94 48-91c30 3 46 24 42 50-2 18-10 30-23 35-7-6-9-17-17-24C40-36 38-48 34-60c-10 1-21-1-29-6z"
        fill={HAIR.base}
        stroke={HAIR.shade}
        strokeWidth={2}
      />
      <Stroke
        d="M20-76q30-9 54 14M52-56q15 2 25 16"
        color={HAIR.shade}
        width={2.5}
      />
      <Circle cx={29} cy={-13} r={9} fill={LIPS} fillOpacity={0.22} />
      <Circle
        cx={18}
        cy={-39}
        r={12}
        fill={WHITE.base}
        fillOpacity={0.35}
        stroke={INK}
        strokeWidth={2}
      />
      <Stroke d="M6-41H2M30-41l22 5" color={INK} width={2} />
      {isEyeClosed ? (
        <Stroke d="M12-39q5 5 11 0" color={INK} width={2.4} />
      ) : (
        <Ellipse cx={16} cy={-39} rx={2.8} ry={3.8} fill={INK} />
      )}
      <Ellipse cx={55} cy={-25} rx={8} ry={11} fill={SKIN.base} />
      <Stroke
        d="M53-30q7 0 3 9M10-18q6 3 8 9M10-56q8-3 15 0"
        color={SKIN.shade}
        width={2}
      />
      <Circle cx={54} cy={-13} r={3} fill={PAPER.base} />
      <Path d={MOUTH_PATHS[mouth]} fill={LIPS} />
    </Transform>
  );
}

/**
 * Head and chest, facing left, with the origin between the lips. `mouth` is a key of MOUTH_PATHS.
 * The lungs show at `lungScale`, when it is given.
 */
export function Person({ mouth, isEyeClosed, lungScale, ...transform }) {
  return (
    <Transform {...transform}>
      <Torso />
      {lungScale && (
        <Transform x={49} y={98} scale={lungScale}>
          <Lung />
          <Lung isMirrored />
        </Transform>
      )}
      <Head mouth={mouth} isEyeClosed={isEyeClosed} />
    </Transform>
  );
}
