import { G } from 'react-native-svg';
import { Stroke } from '../Stroke';
import { SCENE_COLORS } from './palette';

/** An arrow along `path`, whose head is at `tip` and points `angle` degrees clockwise from right. */
export function MotionArrow({ path, tip, angle }) {
  return (
    <>
      <Stroke d={path} color={SCENE_COLORS.arrow} width={4.5} />
      <G transform={`translate(${tip}) rotate(${angle})`}>
        <Stroke d="M-7-7 0 0-7 7" color={SCENE_COLORS.arrow} width={4.5} />
      </G>
    </>
  );
}
