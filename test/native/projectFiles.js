import { readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (name, elementPath, isLeaf, isAttribute) => !isAttribute,
  ignoreDeclaration: true,
});

export function getProjectPath(relativePath) {
  return path.join(__dirname, '../..', relativePath);
}

export function readProjectText(relativePath) {
  return readFileSync(getProjectPath(relativePath), 'utf8');
}

/** Returns the root element. An attribute is a string, and child elements are arrays. */
export function readXml(relativePath) {
  const shouldValidate = true;
  const [[rootElement]] = Object.values(
    xmlParser.parse(readProjectText(relativePath), shouldValidate),
  );
  return rootElement;
}

export function readPlist(relativePath) {
  return plist.parse(readProjectText(relativePath));
}
