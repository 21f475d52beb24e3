/** Each material's `base` color and its darker `shade`. They suit both the light and dark panel. */
export const SKIN = { base: '#E9B48E', shade: '#CB8F68' };
export const HAIR = { base: '#D3D6DC', shade: '#A5ABB6' };
export const SWEATER = { base: '#2A8474', shade: '#1B6A5C' };
export const LUNG = { base: '#F8C9CB', shade: '#E48F98' };
export const WHITE = { base: '#FFFFFF', shade: '#9DB2C4' };
export const GRAY = { base: '#C5CCD3', shade: '#8793A0' };
export const BLUE = { base: '#4C93CB', shade: '#2F6CA3' };
export const GREEN = { base: '#45B56F', shade: '#2A8C52' };
export const TEAL = { base: '#27A08C', shade: '#177A6A' };
export const PURPLE = { base: '#B99BDD', shade: '#7C54B3' };
export const BROWN = { base: '#B0703F', shade: '#834E27' };
export const WATER = { base: '#A9DBF7', shade: '#3E9FDD' };
export const PAPER = { base: '#FFF6DF', shade: '#D9B866' };

export const INK = '#33404A';
export const RED = '#D6394B';
export const LIPS = '#BF5F5C';
export const CLEAR_PLASTIC = '#EAF5FC';
