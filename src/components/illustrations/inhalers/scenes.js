import { CAPSULE_SCENES } from './devices/capsule';
import { DISKUS_SCENES } from './devices/diskus';
import { ELLIPTA_SCENES } from './devices/ellipta';
import { FLEXHALER_SCENES } from './devices/flexhaler';
import { METERED_DOSE_SCENES } from './devices/meteredDose';
import { METERED_DOSE_SPACER_SCENES } from './devices/meteredDoseSpacer';
import { OTHER_MULTI_DOSE_SCENES } from './devices/otherMultiDose';
import { PRESSAIR_SCENES } from './devices/pressair';
import { SOFT_MIST_SCENES } from './devices/softMist';
import { Transform } from './parts/shapes';

function MultiDosePortrait() {
  return (
    <>
      <Transform x={44} y={-18} scale={0.74}>
        <ELLIPTA_SCENES.portrait />
      </Transform>
      <Transform x={-32} y={26} scale={0.72}>
        <DISKUS_SCENES.portrait />
      </Transform>
    </>
  );
}

/**
 * Scene components by device id, then by step or topic id. A scene is 320 by 236, with its origin
 * at the top left. A `portrait` is the device alone, within 180 by 180 around the origin.
 */
export const SCENES = {
  meteredDose: METERED_DOSE_SCENES,
  meteredDoseSpacer: METERED_DOSE_SPACER_SCENES,
  capsule: CAPSULE_SCENES,
  softMist: SOFT_MIST_SCENES,
  diskus: DISKUS_SCENES,
  ellipta: ELLIPTA_SCENES,
  flexhaler: FLEXHALER_SCENES,
  pressair: PRESSAIR_SCENES,
  otherMultiDose: OTHER_MULTI_DOSE_SCENES,
  multiDose: { portrait: MultiDosePortrait },
};
