/**
 * Phase constructors. `counts` is the length in pacer counts, `cue` is the spoken text, and
 * `extent` is the state of the picture at the end of the phase: 0 at rest, 1 fully expanded.
 */
function createPhase(kind, extent, counts, instruction, detail) {
  return { kind, extent, counts, instruction, detail, cue: instruction };
}

export function createInhalePhase(counts, instruction, detail) {
  return createPhase('inhale', 1, counts, instruction, detail);
}

export function createExhalePhase(counts, instruction, detail) {
  return createPhase('exhale', 0, counts, instruction, detail);
}

/** A rest is long enough for its `detail` to be spoken too. */
export function createRestPhase(counts, instruction, detail) {
  return {
    ...createPhase('rest', 0, counts, instruction, detail),
    cue: `${instruction}. ${detail}`,
  };
}
