import { escape } from 'html-escaper';

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function renderValue(value) {
  if (typeof value === 'number') {
    return value;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  if (value === null || value === undefined || value === false) {
    return '';
  }
  return value instanceof Markup ? value.source : escape(String(value));
}

/**
 * Template tag that escapes every interpolated value except another `html` result. Arrays are
 * joined; null, undefined and false render nothing. `String(result)` gives the source.
 */
export function html(literals, ...values) {
  return new Markup(String.raw({ raw: literals }, ...values.map(renderValue)));
}
