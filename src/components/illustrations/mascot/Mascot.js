import { memo } from 'react';
import Svg, { G } from 'react-native-svg';
import {
  BreathLines,
  Clipboard,
  GlassesAndBook,
  Inhaler,
  Nightcap,
  Sparkles,
} from './accessories';
import {
  Body,
  Crest,
  FoldedWing,
  HoldingWing,
  RaisedWing,
  Scarf,
} from './bodyParts';
import {
  Beak,
  ClosedEyes,
  OpenEyes,
  PursedBeak,
  SmilingEyes,
} from './faceParts';

export const MASCOT_VIEW_BOX = '0 0 240 240';

const IDLE_POSE = {
  wings: [FoldedWing, FoldedWing],
  Eyes: OpenEyes,
  Mouth: Beak,
  hasCrest: true,
};
const POSES = {
  idle: IDLE_POSE,
  wave: { ...IDLE_POSE, wings: [FoldedWing, RaisedWing] },
  inhaler: {
    ...IDLE_POSE,
    wings: [FoldedWing, RaisedWing],
    BackAccessory: Inhaler,
  },
  cheer: {
    ...IDLE_POSE,
    wings: [RaisedWing, RaisedWing],
    Eyes: SmilingEyes,
    Accessory: Sparkles,
  },
  chart: {
    ...IDLE_POSE,
    wings: [HoldingWing, HoldingWing],
    Accessory: Clipboard,
  },
  read: {
    ...IDLE_POSE,
    wings: [HoldingWing, HoldingWing],
    Accessory: GlassesAndBook,
  },
  inhale: { ...IDLE_POSE, Eyes: ClosedEyes },
  exhale: {
    ...IDLE_POSE,
    Eyes: ClosedEyes,
    Mouth: PursedBeak,
    Accessory: BreathLines,
  },
  sleep: {
    ...IDLE_POSE,
    Eyes: ClosedEyes,
    Accessory: Nightcap,
    hasCrest: false,
  },
};

export function hasOpenEyes(pose) {
  return POSES[pose].Eyes === OpenEyes;
}

/** Draws whichever of the left and right `wings` are `Wing`; each kind has its own depth. */
function WingLayer({ Wing, wings: [leftWing, rightWing] }) {
  return (
    <>
      {leftWing === Wing && <Wing />}
      {rightWing === Wing && (
        <G transform="matrix(-1 0 0 1 240 0)">
          <Wing />
        </G>
      )}
    </>
  );
}

/** The meadowlark in one of the POSES. It is decorative, so screen readers skip it. */
export const Mascot = memo(function MascotView({ pose = 'idle', size }) {
  const { wings, Eyes, Mouth, Accessory, BackAccessory, hasCrest } =
    POSES[pose];
  return (
    <Svg width={size} height={size} viewBox={MASCOT_VIEW_BOX} aria-hidden>
      {BackAccessory && <BackAccessory />}
      <WingLayer Wing={RaisedWing} wings={wings} />
      {hasCrest && <Crest />}
      <Body />
      <WingLayer Wing={FoldedWing} wings={wings} />
      <Scarf />
      <Eyes />
      <Mouth />
      {Accessory && <Accessory />}
      <WingLayer Wing={HoldingWing} wings={wings} />
    </Svg>
  );
});
