import { getRandomValues } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

const UUID_BYTE_COUNT = 16;

export const ids = {
  // Hermes has no global `crypto`, which uuid reads by default.
  createId: () =>
    createUuid({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) }),
};
