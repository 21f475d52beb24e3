import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { Stroke } from '../../Stroke';
import { INK, PURPLE, WHITE } from '../palette';
import { Arrow, Click } from '../parts/cues';
import { PinchingHand, PointingHand, PushingThumb } from '../parts/hands';
import { DoseCounter, Highlight, Transform } from '../parts/shapes';
import {
  createBreathingScenes,
  OpeningDateScene,
  RinseScene,
  WipeScene,
} from '../sharedScenes';

const BODY_PAINT = {
  fill: PURPLE.base,
  stroke: PURPLE.shade,
  strokeWidth: 2.5,
};

/** Seen from above and centered on the origin. The inner body turns under the fixed cover. */
function Diskus({ isOpen = false, ...transform }) {
  return (
    <Transform {...transform}>
      {isOpen && (
        <>
          <Rect x={50} y={-19} width={30} height={38} rx={10} {...BODY_PAINT} />
          <Stroke d="M74-7V7" color={INK} width={5} />
          <Transform angle={36}>
            <Rect
              x={56}
              y={-7}
              width={24}
              height={14}
              rx={5}
              fill={PURPLE.shade}
            />
          </Transform>
        </>
      )}
      <Transform angle={isOpen ? 72 : -50}>
        <Path d="M63-19a66 66 0 1 0 0 38q-20-19 0-38z" {...BODY_PAINT} />
        <Stroke
          d="M47-15q-10 15 0 30M39-13q-7 13 0 26"
          color={PURPLE.shade}
          width={2.5}
        />
      </Transform>
      <Path
        d="M0-71a71 71 0 1 0-8 142Q8 36 0 0-10-36 0-71z"
        fill={PURPLE.shade}
      />
      <Highlight d="M-57-16q8-30 34-40" />
      <Circle r={29} fill={WHITE.base} stroke={PURPLE.shade} strokeWidth={4} />
      <Stroke d="M-15-6h30M-10 7h20" color={PURPLE.base} width={5} />
      <DoseCounter x={32} y={isOpen ? -36 : 36} scale={0.85} />
    </Transform>
  );
}

/** Open and held flat, with its origin at the tip of the mouthpiece. */
function LevelDiskus(transform) {
  return (
    <Transform {...transform}>
      <Rect x={-34} y={-13} width={34} height={26} rx={9} {...BODY_PAINT} />
      <Stroke d="M-6-5V5" color={INK} width={4} />
      <Path d="M-158-14v24a70 26 0 0 0 140 0v-24z" {...BODY_PAINT} />
      <Ellipse cx={-88} cy={-14} rx={70} ry={26} {...BODY_PAINT} />
      <Path
        d="M-88-42a72 28 0 0 0-72 28v24q2 24 58 28V12z"
        fill={PURPLE.shade}
      />
      <Stroke d="M-156-8q12 17 52 20" color={PURPLE.base} width={2} />
      <Ellipse cx={-88} cy={-15} rx={30} ry={11} fill={WHITE.base} />
      <Stroke d="M-88 24q26 0 46-7" color={INK} width={4} />
      <Rect x={-64} y={11} width={14} height={22} rx={5} fill={PURPLE.shade} />
    </Transform>
  );
}

function HeldDiskus() {
  return (
    <PinchingHand x={-122} y={-3} span={66}>
      <LevelDiskus />
    </PinchingHand>
  );
}

export const DISKUS_SCENES = {
  ...createBreathingScenes(HeldDiskus),
  portrait: () => <Diskus x={-4} isOpen />,
  open: () => (
    <>
      <Diskus x={122} y={112} angle={-40} isOpen scale={1.1} />
      <Arrow from={[170, 20]} via={[250, 40]} to={[236, 116]} />
      <PushingThumb x={176} y={146} angle={-62} scale={0.9} />
    </>
  ),
  load: () => (
    <>
      <LevelDiskus x={276} y={92} scale={1.4} />
      <PointingHand x={208} y={126} angle={-40} scale={0.85} />
      <Arrow from={[186, 164]} via={[156, 170]} to={[120, 166]} />
      <Click x={96} y={160} angle={-110} />
    </>
  ),
  close: () => (
    <>
      <Diskus x={140} y={118} scale={1.1} />
      <Arrow from={[206, 194]} via={[280, 124]} to={[218, 52]} />
    </>
  ),
  rinse: RinseScene,
  priming: () => (
    <OpeningDateScene>
      <Diskus />
    </OpeningDateScene>
  ),
  cleaning: () => (
    <WipeScene>
      <Diskus x={-86} isOpen />
    </WipeScene>
  ),
};
