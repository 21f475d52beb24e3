/** A seated person seen from the front, centered on x = 120, in parts that can move separately. */
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { FloorShadow } from './furniture';
import { Shin } from './limbs';
import { SCENE_COLORS } from './palette';

/** Reflects `children` across the figure's center line. */
export function Reflection({ children }) {
  return <G transform="matrix(-1 0 0 1 240 0)">{children}</G>;
}

export function BothSides({ children }) {
  return (
    <>
      {children}
      <Reflection>{children}</Reflection>
    </>
  );
}

export function FrontChairAndLegs({ person }) {
  const { wood, woodShade, shoe } = SCENE_COLORS;
  return (
    <>
      <FloorShadow x={120} width={124} />
      <BothSides>
        <Rect x={82} y={106} width={7} height={116} rx={3} fill={woodShade} />
      </BothSides>
      <Rect x={80} y={110} width={80} height={18} rx={5} fill={wood} />
      <Rect x={76} y={168} width={88} height={10} rx={5} fill={wood} />
      <Rect
        x={90}
        y={144}
        width={60}
        height={27}
        rx={13}
        fill={person.pantsShade}
      />
      <BothSides>
        <Path
          d="M93 219c0-7 5-12 12-12s10 6 10 12q0 4-11 4t-11-4z"
          fill={shoe}
        />
        <Shin person={person} knee={[103, 168]} ankle={[105, 205]} />
        <Ellipse cx={103} cy={166} rx={13} ry={12} fill={person.pants} />
      </BothSides>
    </>
  );
}

export function FrontTorso({ person }) {
  return (
    <>
      <Rect x={113} y={78} width={14} height={22} fill={person.skinShade} />
      <Path
        d="M111 92h18c10 2 18 5 18 14-2 16-1 30 1 45q-28 7-56 0c2-15 3-29 1-45 0-9 8-12 18-14z"
        fill={person.top}
      />
    </>
  );
}

/** The collar and buttons, which show which way the chest faces. */
export function FrontPlacket({ person }) {
  return (
    <G strokeLinecap="round">
      <Path d="M120 110v42" stroke={person.topShade} strokeWidth={2} />
      <Path d="M109 92h22l-11 22z" fill={SCENE_COLORS.shirt} />
      <Path d="M113 91h14q-1 8-7 8t-7-8z" fill={person.skinShade} />
      {[121, 132, 143].map(y => (
        <Circle key={y} cx={123.5} cy={y} r={1.6} fill={SCENE_COLORS.shirt} />
      ))}
    </G>
  );
}

/** The ears and the hair behind them. */
export function FrontHeadBack({ person }) {
  return (
    <G transform="translate(120 66)">
      {person.hasBun && (
        <>
          <Circle cy={-26} r={9.5} fill={person.hairShade} />
          <Ellipse cy={-4} rx={22.5} ry={20} fill={person.hairShade} />
        </>
      )}
      <Circle cx={-18.5} cy={3} r={4.2} fill={person.skinShade} />
      <Circle cx={18.5} cy={3} r={4.2} fill={person.skinShade} />
    </G>
  );
}

export function FrontHeadShape({ person }) {
  return (
    <G transform="translate(120 66)">
      <Ellipse rx={18.5} ry={21} fill={person.skin} />
      <Path
        d={
          person.hasBun
            ? 'M-20 0c-3-16 7-24 20-24S23-16 20 0C17-8 9-9 3-15-3-9-16-9-20 0z'
            : 'M-19 0c-3-16 6-24 19-24S22-16 19 0c-3-4-3-9-6-14q-13-4-26 0c-3 5-3 10-6 14z'
        }
        fill={person.hair}
      />
    </G>
  );
}

export function FrontFace({ person }) {
  const { ink, glasses, lens } = SCENE_COLORS;
  return (
    <G fill="none" strokeWidth={1.2} strokeLinecap="round">
      <BothSides>
        <Ellipse cx={110} cy={75} rx={3.4} ry={2.5} fill={person.cheek} />
        <Circle cx={112.5} cy={66} r={5.6} fill={lens} stroke={glasses} />
        <Ellipse cx={112.8} cy={66} rx={1.7} ry={2.1} fill={ink} />
      </BothSides>
      <Path d="M118 65q2-1.5 4 0" stroke={glasses} />
      <G strokeWidth={1.8}>
        <Path d="M117.5 73q2.5 2.5 5 0" stroke={person.skinShade} />
        <Path d="M114.5 78.5q5.5 5 11 0" stroke={person.lips} />
      </G>
    </G>
  );
}

export function FrontHead({ person }) {
  return (
    <>
      <FrontHeadBack person={person} />
      <FrontHeadShape person={person} />
      <FrontFace person={person} />
    </>
  );
}

/** Everything but the head and the arms. */
export function FrontBody({ person }) {
  return (
    <>
      <FrontChairAndLegs person={person} />
      <FrontTorso person={person} />
      <FrontPlacket person={person} />
    </>
  );
}
