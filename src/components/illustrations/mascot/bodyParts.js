/** The mascot's body, in a 240 by 240 view box. Each wing is the one on the viewer's left. */
import { useId } from 'react';
import {
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';

export function Body() {
  const breastGradientId = useId();
  const backGradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={breastGradientId} cx="46%" cy="36%" r="70%">
          <Stop offset="0" stopColor="#FFE275" />
          <Stop offset="0.6" stopColor="#FBC93D" />
          <Stop offset="1" stopColor="#EDA92A" />
        </RadialGradient>
        <LinearGradient id={backGradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor="#BC8C57" />
          <Stop offset="1" stopColor="#86572F" />
        </LinearGradient>
      </Defs>
      <Path
        d="M62 170C44 172 26 164 14 148c10-2 16-1 22 1-6-7-9-14-10-22 16 4 30 14 40 28z"
        fill="#6B4526"
      />
      <Path
        d="M58 163c-10-2-20-7-28-14M60 156c-9-5-17-12-23-19"
        stroke="#D9B888"
        strokeWidth="2.5"
        strokeLinecap="round"
        fill="none"
      />
      <G
        stroke="#C77F45"
        strokeWidth="5"
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      >
        <Path d="M102 200v22m-11 4 11-4 9 5M138 200v22m-9 5 9-5 11 4" />
      </G>
      <Path
        d="M120 28c36 0 56 26 59 58 2 16 11 30 11 54 0 42-30 66-70 66s-70-24-70-66c0-24 9-38 11-54 3-32 23-58 59-58z"
        fill={`url(#${backGradientId})`}
      />
      <Path
        d="M120 64c8-14 40-18 50 12 4 14 3 26-2 38H72c-5-12-6-24-2-38 10-30 42-26 50-12z"
        fill="#FBF1DA"
      />
      <Path
        d="M120 92c30 0 54 20 54 54 0 36-22 58-54 58s-54-22-54-58c0-34 24-54 54-54z"
        fill={`url(#${breastGradientId})`}
      />
      <Path
        d="M120 34v17M106 37l3 11M134 37l-3 11"
        stroke="#6B4526"
        strokeWidth="4"
        strokeLinecap="round"
      />
      <Path
        d="M92 139c9 3 20 10 28 18 8-8 19-15 28-18-4 13-17 26-28 32-11-6-24-19-28-32z"
        fill="#3A2A1C"
      />
      <Path
        d="M98 182q5 4 10 0M115 190q5 4 10 0M132 182q5 4 10 0"
        stroke="#DE9A1F"
        strokeWidth="2.5"
        strokeLinecap="round"
        fill="none"
      />
      <Ellipse cx="83" cy="97" rx="9" ry="6" fill="#F2A488" opacity="0.75" />
      <Ellipse cx="157" cy="97" rx="9" ry="6" fill="#F2A488" opacity="0.75" />
    </>
  );
}

export function Crest() {
  return (
    <Path
      d="M113 34c-5-9-3-17 3-22 1 7 4 11 8 14 2-7 7-11 14-11-4 6-5 12-4 20z"
      fill="#6B4526"
    />
  );
}

export function Scarf() {
  return (
    <>
      <Path
        d="M59 104c18 11 38 15 61 15s43-4 61-15c4 5 6 11 5 17-19 12-41 17-66 17s-47-5-66-17c-1-6 1-12 5-17z"
        fill="#0B5A4E"
      />
      <Path
        d="M62 113c17 9 36 14 58 14s41-5 58-14"
        stroke="#1B8A78"
        strokeWidth="3"
        strokeLinecap="round"
        fill="none"
      />
      <Path
        d="M150 128l17-5c5 12 7 24 6 37l-19 2c1-12 0-23-4-34z"
        fill="#14776A"
      />
      <Path d="M154.5 152l18.5-2" stroke="#E6D3AC" strokeWidth="4" />
    </>
  );
}

export function FoldedWing() {
  return (
    <>
      <Path d="M60 122c-16 12-20 40-6 62 16-8 26-30 20-56z" fill="#9A6B3F" />
      <Path
        d="M55 142c-2 9-1 18 1 26M65 140c0 8-1 15-3 22"
        stroke="#6B4526"
        strokeWidth="3"
        strokeLinecap="round"
        fill="none"
      />
    </>
  );
}

export function RaisedWing() {
  return (
    <>
      <Path
        d="M64 140C38 138 18 116 16 84c7 1 12 5 16 10 0-6 1-11 4-15 6 5 9 11 11 18 9 6 16 14 20 25z"
        fill="#9A6B3F"
      />
      <Path
        d="M29 104c5 11 12 19 22 24M42 103c3 6 7 11 12 15"
        stroke="#6B4526"
        strokeWidth="3"
        strokeLinecap="round"
        fill="none"
      />
    </>
  );
}

export function HoldingWing() {
  return (
    <Path
      d="M56 134c-10 18-2 40 24 46 8-8 4-18-4-22-2-10-8-20-20-24z"
      fill="#9A6B3F"
    />
  );
}
