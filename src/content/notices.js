/** The statements that onboarding and About share. */
export const DISCLAIMER = {
  title: 'This is not medical advice',
  message:
    'Meadowlark helps you keep track. It does not diagnose, prescribe or replace your care team. Contact your clinician when something changes.',
};

export const EMERGENCY_NOTICE = {
  title: 'In an emergency',
  message:
    'Call your local emergency number right away. In the US, that is 911. No one watches what you enter here.',
};

export const PRIVACY_STATEMENTS = [
  'Your entries stay on this phone. There is no account, and there are no ads or tracking.',
  'For air quality, your ZIP code or your location, rounded to about half a mile, goes to EPA AirNow.',
  'For a food lookup, the barcode number goes to Open Food Facts.',
  "Like any website, those two can see your phone's internet address. No health entry goes to them.",
  'A PDF or a backup leaves this phone only when you share or print it.',
  'Your entries are left out of iCloud and Google backups. To move to a new phone, save a backup in Settings.',
  "A caregiver's phone keeps its own, separate entries. The two phones do not share them.",
];
