export const VACCINES = {
  id: 'vaccines',
  topicId: 'staying-well',
  title: 'Vaccines, colds and flu',
  summary: 'Ways to lower your chance of getting sick.',
  keyPoints: [
    'Germs are a common cause of flare-ups.',
    'Ask which vaccines are due for you.',
    'Wash your hands, and avoid crowds in flu season.',
  ],
  body: `
A cold that slows a friend down for a few days can hit you much harder. Germs are a common cause of flare-ups. You cannot dodge them all, but you can improve your odds.

## Vaccines to ask about

The advice on vaccines changes from time to time. It also depends on your age and the shots you have had. Show this list to your clinician or pharmacist, and ask which are due.

- **Flu.** You need this one each year.
- **COVID-19.** Ask if you are up to date.
- **Pneumococcal.** It is often called the pneumonia shot.
- **RSV.** This virus can get into the lungs.
- **Tdap.** It covers whooping cough and tetanus.
- **Shingles.** This is a painful rash.

Write down the name and date of each shot. Keep the record with your medicine list, and take both to your visits. If you cannot recall what you have had, your drugstore may have it on file.

## Everyday habits

- Wash your hands with soap when you get home and before you eat.
- Carry hand sanitizer for times when there is no sink.
- Try not to touch your eyes, nose and mouth.
- Stay away from crowds in flu season. Shop at quiet times, or have things brought to you.

## Friends and family

Time with the people you love is good for you. You do not need to shut them out. Just ask them to put off a visit when they are sick.

It can feel awkward, so have the words ready. You could say, "Colds are hard on my lungs. Can we talk by phone this week?" Most people are glad to be told how to help.

## If you do get sick

Do not wait for it to pass. Take out your action plan and call your clinician early. Keep up your daily check-in, so you can say what has changed and when.
`,
  contactReasons: [
    'You have a fever. Call now.',
    'You feel unwell, or your cough or mucus changes.',
    'You are not sure which vaccines you need.',
  ],
  relatedToolId: 'appointmentPrep',
  sourceIds: ['NFID', 'NIH', 'ROME', 'PARK', 'VAC', 'RSV'],
  statementsToVerify: [
    'Pneumococcal and RSV vaccines belong on the list (secondary sources)',
    'Tdap and shingles vaccines belong on the list (no source)',
    'The vaccine descriptions, hand sanitizer, not touching the face, and putting off sick visitors (general knowledge)',
  ],
  reviewedOn: null,
};
