/** What the mascot wears or holds, in a 240 by 240 view box. */
import { Circle, G, Path, Rect } from 'react-native-svg';

export function Clipboard() {
  return (
    <>
      <Rect x="84" y="138" width="72" height="70" rx="8" fill="#B98F58" />
      <Rect x="90" y="146" width="60" height="56" rx="4" fill="#FFFDF6" />
      <Rect x="106" y="133" width="28" height="13" rx="5" fill="#12302A" />
      <Path
        d="M97 176h11l6-14 9 27 6-13h14"
        stroke="#0B5A4E"
        strokeWidth="4"
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </>
  );
}

export function Sparkles() {
  return (
    <>
      <Path
        transform="translate(40 46) scale(1.1)"
        d="M0-10Q1-1 10 0 1 1 0 10-1 1-10 0-1-1 0-10z"
        fill="#F2B632"
      />
      <Path
        transform="translate(200 40) scale(1.3)"
        d="M0-10Q1-1 10 0 1 1 0 10-1 1-10 0-1-1 0-10z"
        fill="#F2B632"
      />
      <Path
        transform="translate(180 16) scale(0.7)"
        d="M0-10Q1-1 10 0 1 1 0 10-1 1-10 0-1-1 0-10z"
        fill="#F2B632"
      />
    </>
  );
}

export function BreathLines() {
  return (
    <G stroke="#5FAFA6" strokeWidth="4" strokeLinecap="round" fill="none">
      <Path d="M188 84h26c12 0 12-16 1-15M194 97h38M196 110h18c11 0 11 14 1 13" />
    </G>
  );
}

export function Inhaler() {
  return (
    <G transform="rotate(10 212 70)">
      <Rect x="203" y="30" width="16" height="20" rx="4" fill="#C9D2D6" />
      <Path d="M199 44h24v42c0 8-5 12-12 12h-24V78h12z" fill="#4C93C9" />
      <Rect x="181" y="77" width="12" height="22" rx="4" fill="#2D6694" />
    </G>
  );
}

export function GlassesAndBook() {
  return (
    <>
      <G stroke="#12302A" strokeWidth="3" fill="none">
        <Circle cx="95" cy="81" r="16" />
        <Circle cx="145" cy="81" r="16" />
        <Path d="M111 78q9-6 18 0" />
      </G>
      <Path
        d="M120 152c-14-10-30-12-44-10v8h88v-8c-14-2-30 0-44 10z"
        fill="#FFFDF6"
      />
      <Path
        d="M120 158c-16-9-34-11-50-10v44c16-1 34 1 50 9 16-8 34-10 50-9v-44c-16-1-34 1-50 10z"
        fill="#941C36"
      />
      <Path d="M120 158v43" stroke="#641528" strokeWidth="3" />
      <Path
        d="M132 168q13-5 26-5M132 177q9-4 18-4"
        stroke="#E6D3AC"
        strokeWidth="3"
        strokeLinecap="round"
        fill="none"
      />
    </>
  );
}

export function Nightcap() {
  return (
    <>
      <Path
        d="M66 58c6-30 34-44 62-42 28 2 56 16 70 50l-10 5c-4-8-9-13-15-16z"
        fill="#5667B3"
      />
      <Path
        d="M63 62c26-20 88-20 114 0l-3-13c-26-18-82-18-108 0z"
        fill="#F3EEDF"
      />
      <Circle cx="196" cy="74" r="10" fill="#F3EEDF" />
    </>
  );
}
