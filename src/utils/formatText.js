/** "1 day", "3 days" */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "a", "a and b", "a, b and c" */
export function formatList(items) {
  return items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

const SENTENCE_END_PATTERN = /[.?!]"?$/;

/** Joins `lines` for speech. A title gains a period, so that the voice pauses after it. */
export function formatSpokenLines(lines) {
  return lines
    .map(line => (SENTENCE_END_PATTERN.test(line) ? line : `${line}.`))
    .join('\n');
}
