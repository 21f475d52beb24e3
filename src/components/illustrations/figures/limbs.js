/** Arms and legs, drawn between joints. A joint is `[x, y]`, and the floor is at y = 222. */
import { G, Path } from 'react-native-svg';
import { Stroke } from '../Stroke';
import { SCENE_COLORS } from './palette';

function getAngle([startX, startY], [endX, endY]) {
  return (Math.atan2(endY - startY, endX - startX) * 180) / Math.PI;
}

/** A tapered capsule from the joint `start` to the joint `end`. */
function Segment({ start, end, radii: [startRadius, endRadius], color }) {
  const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
  return (
    <Path
      d={`M0 ${startRadius}a1 1 0 0 1 0 ${-2 * startRadius}L${length} ${-endRadius}a1 1 0 0 1 0 ${2 * endRadius}z`}
      fill={color}
      transform={`translate(${start}) rotate(${getAngle(start, end)})`}
    />
  );
}

/** `wristAngle` bends the hand away from the line of the forearm. */
export function Arm({ person, joints, wristAngle = 0, isFar = false }) {
  const [shoulder, elbow, wrist] = joints;
  const color = isFar ? person.topShade : person.sleeve;
  return (
    <>
      <Path
        d="M0-4 6-4.5 10.5-8.5c2-1.5 4 .5 2.5 2.5L12-4.5h5c5 0 5 8 0 9-5 1-11 1-17-.5z"
        fill={isFar ? person.skinShade : person.skin}
        transform={`translate(${wrist}) rotate(${getAngle(elbow, wrist) + wristAngle})`}
      />
      <Segment start={shoulder} end={elbow} radii={[9, 7.5]} color={color} />
      <Segment start={elbow} end={wrist} radii={[7.5, 5.5]} color={color} />
    </>
  );
}

export function Thigh({ person, hip, knee, isFar = false }) {
  const color = isFar ? person.pantsShade : person.pants;
  return <Segment start={hip} end={knee} radii={[16, 11.5]} color={color} />;
}

export function Shin({ person, knee, ankle, isFar = false }) {
  const color = isFar ? person.pantsShade : person.pants;
  return <Segment start={knee} end={ankle} radii={[11.5, 7]} color={color} />;
}

/** A shoe in profile. At an `angle` of 0 its sole is 16 units below `ankle`. */
export function Shoe({ ankle, angle = 0, isFar = false }) {
  return (
    <G transform={`translate(${ankle}) rotate(${angle})`}>
      <Path
        d="M-7 1H6c4 6 20 5 21 12H-9c-1-4 0-8 2-12z"
        fill={isFar ? SCENE_COLORS.shoeShade : SCENE_COLORS.shoe}
      />
      <Stroke d="M-8 14.3h34" color={SCENE_COLORS.sole} width={3.4} />
    </G>
  );
}

export function Leg({ person, hip, knee, ankle, footAngle, isFar }) {
  return (
    <>
      <Shoe ankle={ankle} angle={footAngle} isFar={isFar} />
      <Shin person={person} knee={knee} ankle={ankle} isFar={isFar} />
      <Thigh person={person} hip={hip} knee={knee} isFar={isFar} />
    </>
  );
}
