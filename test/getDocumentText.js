import { unescape } from 'html-escaper';

/** Returns the text in the body of a print document, with one space between elements. */
export function getDocumentText(source) {
  const body = source.slice(source.indexOf('<body>'));
  return unescape(body.replace(/<[^>]*>/g, ' ')).replace(/\s+/g, ' ');
}
