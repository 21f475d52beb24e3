/** The mascot's eyes and beaks, in a 240 by 240 view box. */
import { Circle, Ellipse, Path } from 'react-native-svg';

export function OpenEyes() {
  return (
    <>
      <Ellipse cx="96" cy="81" rx="7.5" ry="9" fill="#3A2A1C" />
      <Circle cx="98.5" cy="77.5" r="2.8" fill="#fff" />
      <Circle cx="93.5" cy="85" r="1.3" fill="#fff" opacity="0.7" />
      <Ellipse cx="144" cy="81" rx="7.5" ry="9" fill="#3A2A1C" />
      <Circle cx="146.5" cy="77.5" r="2.8" fill="#fff" />
      <Circle cx="141.5" cy="85" r="1.3" fill="#fff" opacity="0.7" />
    </>
  );
}

export function ClosedEyes() {
  return (
    <Path
      d="M87 80q9 9 18 0M135 80q9 9 18 0"
      stroke="#3A2A1C"
      strokeWidth="4"
      strokeLinecap="round"
      fill="none"
    />
  );
}

export function SmilingEyes() {
  return (
    <Path
      d="M87 84q9 -11 18 0M135 84q9 -11 18 0"
      stroke="#3A2A1C"
      strokeWidth="4"
      strokeLinecap="round"
      fill="none"
    />
  );
}

export function Eyelids() {
  return (
    <>
      <Ellipse cx="96" cy="81" rx="9" ry="10" fill="#FBF1DA" />
      <Ellipse cx="144" cy="81" rx="9" ry="10" fill="#FBF1DA" />
    </>
  );
}

export function Beak() {
  return (
    <>
      <Path
        d="M108 91c4-7 20-7 24 0-2 8-7 15-12 19-5-4-10-11-12-19z"
        fill="#E07F35"
      />
      <Path
        d="M108 91c4-7 20-7 24 0-3 5-8 8-12 10-4-2-9-5-12-10z"
        fill="#F6A04D"
      />
    </>
  );
}

export function PursedBeak() {
  return (
    <>
      <Ellipse cx="120" cy="96" rx="10" ry="10.5" fill="#F09543" />
      <Ellipse cx="120" cy="97" rx="3.5" ry="4" fill="#8A4319" />
    </>
  );
}
