import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { SCENE_COLORS } from './palette';

function Mouth({ person, expression }) {
  if (expression === 'smile' || expression === 'resting') {
    return <Path d="M11 12q3 3 6.5 1.5" stroke={person.lips} />;
  }
  return (
    <>
      {expression === 'pursed' ? (
        <>
          <Path d="M15 8l6 2.5v5l-7 3z" fill={person.skin} />
          <Ellipse cx={20.5} cy={13} rx={2.3} ry={3} fill={person.lips} />
          <Ellipse cx={21} cy={13} rx={0.8} ry={1.2} fill={SCENE_COLORS.ink} />
        </>
      ) : (
        <Ellipse
          cx={14.4}
          cy={13.5}
          rx={2.8}
          ry={3.6}
          fill={SCENE_COLORS.ink}
          stroke={person.lips}
          strokeWidth={1.2}
        />
      )}
      <Path
        d="M27 10q7-1 13-4M28 13.5h17M27 17q7 1 13 4"
        stroke={SCENE_COLORS.breath}
        strokeWidth={2}
      />
    </>
  );
}

/**
 * A head that faces right, with the base of its neck at the origin.
 * `expression` is 'smile', 'resting', 'pursed' or 'open'; the last two show the breath.
 */
export function SideHead({ person, expression = 'smile' }) {
  return (
    <G
      transform="translate(3 -23)"
      fill="none"
      strokeWidth={1.6}
      strokeLinecap="round"
    >
      <Path d="M-2 12-3 24" stroke={person.skinShade} strokeWidth={14} />
      {person.hasBun && (
        <Circle cx={-20} cy={-17} r={9.5} fill={person.hairShade} />
      )}
      <Path
        d="M-17-4c0-12 9-17 19-17s16 7 16 16c0 3 4 7 4.5 9.5 0 2-2.5 2.5-4.3 3C19 16 15 21 8 21-5 21-17 12-17-4z"
        fill={person.skin}
      />
      <Path
        d={
          person.hasBun
            ? 'M18-11c0-10-10-15-21-14-13 1-20 11-19 23 1 8 5 13 11 15 3-4 3-10 8-13 4-3 5-7 6-12 5 2 10 3 15 1z'
            : 'M14-16c-2-7-10-8-17-7.5C-15-23-21-14-20-3c1 7 4 11 8 13 3-3 4-8 9-9h4c0-5 1-9 0-14 3-3 8-4 13-3z'
        }
        fill={person.hair}
      />
      <Path d="M-15-4c0-8 5-14 13-15" stroke={person.hairShade} />
      <Ellipse cx={-4} cy={3} rx={3.6} ry={4.6} fill={person.skinShade} />
      <Ellipse cx={7} cy={8.5} rx={4} ry={3} fill={person.cheek} />
      <G stroke={SCENE_COLORS.glasses} strokeWidth={1.2}>
        <Circle cx={12.5} cy={-1.5} r={5.4} fill={SCENE_COLORS.lens} />
        <Path d="M7-2H-3" />
      </G>
      {expression === 'pursed' || expression === 'resting' ? (
        <Path d="M10-2q2.5 2.5 5 0" stroke={SCENE_COLORS.ink} />
      ) : (
        <Ellipse cx={13} cy={-1.5} rx={1.6} ry={2} fill={SCENE_COLORS.ink} />
      )}
      <Mouth person={person} expression={expression} />
    </G>
  );
}
