/** The inhaler coach's content. docs/behavior/inhaler-coach.md describes a device's fields. */
import { CAPSULE } from './capsule';
import { DISKUS } from './diskus';
import { ELLIPTA } from './ellipta';
import { FLEXHALER } from './flexhaler';
import { METERED_DOSE } from './meteredDose';
import { METERED_DOSE_SPACER } from './meteredDoseSpacer';
import { OTHER_MULTI_DOSE } from './otherMultiDose';
import { PRESSAIR } from './pressair';
import { SAFETY_STATEMENT_TO_VERIFY, SAFETY_TOPIC } from './shared';
import { SOFT_MIST } from './softMist';

/** Adds the safety topic to `content`, and collects the `sourceIds` of its steps and topics. */
function createDevice(content) {
  const topics = { ...content.topics, safety: SAFETY_TOPIC };
  const sourceIds = [...content.steps, ...Object.values(topics)].flatMap(
    item => item.sourceIds,
  );
  return {
    ...content,
    topics,
    sourceIds: [...new Set(sourceIds)],
    statementsToVerify: [
      ...content.statementsToVerify,
      SAFETY_STATEMENT_TO_VERIFY,
    ],
  };
}

const SINGLE_DEVICE_TYPES = [
  METERED_DOSE,
  METERED_DOSE_SPACER,
  SOFT_MIST,
  CAPSULE,
].map(createDevice);

export const MULTI_DOSE_DEVICES = [
  DISKUS,
  ELLIPTA,
  FLEXHALER,
  PRESSAIR,
  OTHER_MULTI_DOSE,
].map(createDevice);

/** The type that groups MULTI_DOSE_DEVICES. It has no steps, and no medication stores its id. */
export const MULTI_DOSE_TYPE = {
  id: 'multiDose',
  title: 'Dry-powder multi-dose',
  description: 'Diskus, Ellipta, Flexhaler, Pressair and others',
};

export const INHALER_TYPES = [...SINGLE_DEVICE_TYPES, MULTI_DOSE_TYPE];

export const INHALER_DEVICES = [...SINGLE_DEVICE_TYPES, ...MULTI_DOSE_DEVICES];

/** Returns undefined when `deviceId` names no device. */
export function findInhalerDevice(deviceId) {
  return INHALER_DEVICES.find(device => device.id === deviceId);
}
