const SENTENCE_END_PATTERN = /[.?]$/;

/** Joins `lines` for speech. A title gains a period, so that the voice pauses after it. */
export function formatSpokenLines(lines) {
  return lines
    .map(line => (SENTENCE_END_PATTERN.test(line) ? line : `${line}.`))
    .join(' ');
}
