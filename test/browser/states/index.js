const fs = require('node:fs');

/**
 * Every screen in every state, as `{ name, query, prepare? }`: the preview's query parameters and
 * an optional Playwright function that reaches the state. Each area has a file in this directory.
 */
const SCREEN_STATES = fs
  .readdirSync(__dirname)
  .filter(fileName => fileName !== 'index.js')
  .flatMap(fileName => require(`./${fileName}`));

module.exports = { SCREEN_STATES };
