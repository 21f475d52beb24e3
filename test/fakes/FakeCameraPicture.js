import { useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { IconButton } from '../../src/components/common/IconButton';
import { FONT_FAMILIES } from '../../src/config/typography';

const SAMPLES = [
  { name: 'soup', type: 'upc-a', value: '034000470693', color: '#C8452F' },
  {
    name: 'oat drink',
    type: 'ean-13',
    value: '2000000000015',
    color: '#5E93B8',
  },
  { name: 'cola', type: 'upc-e', value: '04963406', color: '#7A2A2A' },
  {
    name: 'a food with no data',
    type: 'ean-8',
    value: '20000011',
    color: '#D9A23B',
  },
  {
    name: 'an unlisted food',
    type: 'ean-13',
    value: '2000000000046',
    color: '#6C9A55',
  },
  {
    name: 'a QR code',
    type: 'qr',
    value: 'https://example.com',
    color: '#7B68AE',
  },
];
const PALETTE = {
  wall: '#B9AB97',
  counter: '#8A6543',
  paper: '#FFFDF6',
  ink: '#1C2623',
};
const BARS_PATH =
  'M118 84h2v62h-2zm4 0h2v62h-2zm6 0h4v54h-4zm6 0h2v54h-2zm6 0h6v54h-6zm8 0h2v54h-2zm6 0h4v54h-4zm8 0h2v54h-2zm4 0h4v54h-4zm6 0h2v62h-2zm4 0h2v62h-2zm4 0h6v54h-6zm10 0h2v54h-2zm4 0h4v54h-4zm8 0h2v54h-2zm6 0h6v54h-6zm8 0h2v54h-2zm4 0h2v54h-2zm6 0h2v62h-2zm4 0h2v62h-2z';

/** A drawn package on a counter. A tap scans its code, and a button shows the next sample. */
export function FakeCameraPicture({ isActive, isTorchOn, onCodeScanned }) {
  const [sampleIndex, setSampleIndex] = useState(0);
  const { name, type, value, color } = SAMPLES[sampleIndex];
  return (
    <>
      <View style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 350 230"
          preserveAspectRatio="none"
          aria-hidden
        >
          <Rect width={350} height={230} fill={PALETTE.wall} />
          <Rect y={160} width={350} height={70} fill={PALETTE.counter} />
          <G transform="rotate(-3 175 115)">
            <Rect
              x={84}
              y={-10}
              width={182}
              height={222}
              rx={12}
              fill={color}
            />
            <Rect
              x={104}
              y={14}
              width={110}
              height={12}
              rx={6}
              fill={PALETTE.paper}
            />
            <Rect
              x={104}
              y={34}
              width={72}
              height={7}
              rx={3.5}
              fill={PALETTE.paper}
            />
            <Rect
              x={104}
              y={72}
              width={142}
              height={86}
              rx={8}
              fill={PALETTE.paper}
            />
            <Path d={BARS_PATH} fill={PALETTE.ink} />
          </G>
          {isTorchOn && (
            <Rect
              width={350}
              height={230}
              fill={PALETTE.paper}
              opacity={0.25}
            />
          )}
        </Svg>
      </View>
      <Pressable
        role="button"
        disabled={!isActive}
        style={[StyleSheet.absoluteFill, styles.aboveGuide]}
        onPress={() => onCodeScanned({ type, value })}
      >
        <Text style={styles.caption}>{`Tap to scan ${name}`}</Text>
      </Pressable>
      <View style={[styles.nextButton, styles.aboveGuide]}>
        <IconButton
          icon="swap-horizontal"
          label="Next sample package"
          onPress={() => setSampleIndex((sampleIndex + 1) % SAMPLES.length)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  aboveGuide: { zIndex: 1 },
  caption: {
    position: 'absolute',
    bottom: 10,
    alignSelf: 'center',
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: 14,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 16,
    color: PALETTE.paper,
    backgroundColor: PALETTE.ink,
  },
  nextButton: { position: 'absolute', top: 8, left: 8 },
});
