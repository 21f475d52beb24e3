/** What the Food Scanner shows in place of the camera picture. */
export const CAMERA_PROMPTS = {
  undetermined: {
    icon: 'barcode-scan',
    title: 'Scan a food',
    message: 'The camera reads the barcode. No picture is saved or sent.',
    button: { label: 'Use the camera', icon: 'camera' },
  },
  denied: {
    icon: 'camera-off',
    title: 'The camera is turned off',
    message: "Allow it in your phone's settings, or type the barcode below.",
    button: { label: 'Open settings', icon: 'cog' },
  },
  noCamera: {
    icon: 'camera-off',
    title: 'No camera found',
    message: 'You can still type the barcode below.',
  },
  failed: {
    icon: 'camera-off',
    title: 'The camera stopped',
    message:
      'Another app may be using it. Try again, or type the barcode below.',
    button: { label: 'Retry', icon: 'refresh' },
  },
};

/** Each result of lookUpFoodProduct that has no product. */
export const LOOKUP_PROBLEMS = {
  notFound: {
    icon: 'barcode-off',
    title: 'Product not found',
    message:
      'Open Food Facts does not list this barcode. You can save it by name.',
  },
  offline: {
    icon: 'wifi-off',
    title: 'No connection',
    message:
      'This food is not saved yet. Try again when you are online, or save it by name.',
  },
  failed: {
    icon: 'cloud-alert',
    title: 'The lookup did not work',
    message:
      'The app could not reach Open Food Facts. Try again, or save this food by name.',
  },
};
