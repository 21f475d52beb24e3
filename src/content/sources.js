import SOURCES_BY_ID from './sources.json';

/** A secondary source is a copy or report of another body's text. The app never links to it. */
export function getSource(id) {
  const source = SOURCES_BY_ID[id];
  if (!source) {
    throw new Error(`id must be a key of sources.json: id=${id}`);
  }
  return { id, isSecondary: false, ...source };
}
