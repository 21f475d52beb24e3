/** "3 of 10, moderate" for a scale, or "No change". */
export function formatAnswer({ options }, value) {
  const { label } = options.find(option => option.value === value);
  return typeof value === 'number'
    ? `${value} of ${options.at(-1).value}, ${label.toLowerCase()}`
    : label;
}

/** "yellow zone", or "yellow zone, red earlier". */
export function formatCheckInZone({ zone, peakZone }) {
  return zone === peakZone
    ? `${zone} zone`
    : `${zone} zone, ${peakZone} earlier`;
}

/** States the answers that decide the zone. */
export function formatZoneReason({ breathlessness, sputumChange }) {
  const rating = `You rated your breathlessness ${breathlessness} out of 10`;
  return sputumChange === 'lots'
    ? `${rating}, with lots of change in your cough or mucus.`
    : `${rating}.`;
}
