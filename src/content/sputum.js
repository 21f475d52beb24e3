export const SPUTUM_COLOR_LABELS = {
  clear: 'Clear',
  white: 'White',
  yellow: 'Yellow',
  green: 'Green',
  brown: 'Brown',
};

/** The same in both themes, since the user compares them with what they see. */
export const SPUTUM_SWATCHES = {
  clear: '#D9ECF2',
  white: '#FBF9F1',
  yellow: '#EFD35B',
  green: '#8DAA4B',
  brown: '#8A5A32',
};

export const SPUTUM_AMOUNT_LABELS = {
  small: 'Small',
  medium: 'Medium',
  large: 'Large',
};

export const SPUTUM_THICKNESS_LABELS = { thin: 'Thin', thick: 'Thick' };
