/** Writes all patient content as one printable HTML file; see docs/content-review.md. */
const fs = require('node:fs');
const path = require('node:path');
const dayjs = require('dayjs');
const { version } = require('../package.json');

// src/ uses ES modules without file extensions, which Node cannot load untransformed.
require('@babel/register');
const { renderReviewPacket } = require('./reviewPacket/renderReviewPacket');

const OUTPUT_PATH = path.join(__dirname, '../build/review-packet.html');

fs.mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
fs.writeFileSync(
  OUTPUT_PATH,
  renderReviewPacket({ version, today: dayjs().format('YYYY-MM-DD') }),
);
console.log(`Wrote ${OUTPUT_PATH}`);
