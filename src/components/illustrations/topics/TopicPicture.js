import { memo } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { useAppTheme } from '../../../context/ThemeContext';
import { FoodBowl } from './FoodBowl';
import { Lungs } from './Lungs';
import { OxygenUser } from './OxygenUser';
import { PALETTE } from './palette';
import { ParkWalk } from './ParkWalk';
import { SuitcaseAndPlane } from './SuitcaseAndPlane';

const DRAWINGS_BY_TOPIC_ID = {
  copd: Lungs,
  oxygen: OxygenUser,
  nutrition: FoodBowl,
  travel: SuitcaseAndPlane,
  'staying-well': ParkWalk,
};

/** The decorative picture of a Learn topic, centered in the available width. */
export const TopicPicture = memo(function TopicPictureView({
  topicId,
  height,
}) {
  const { dark } = useAppTheme();
  const Drawing = DRAWINGS_BY_TOPIC_ID[topicId];
  return (
    <Svg width="100%" height={height} viewBox="0 0 200 150" aria-hidden>
      <Circle
        cx={100}
        cy={75}
        r={73}
        fill={PALETTE.white}
        opacity={dark ? 0.07 : 0.6}
      />
      <Drawing />
    </Svg>
  );
});
