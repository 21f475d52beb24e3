export const SODIUM = {
  id: 'sodium',
  topicId: 'nutrition',
  title: 'Salt, sodium and food labels',
  summary: 'Where salt hides, and how to spot it.',
  keyPoints: [
    'Salt makes you hold fluid, which can make breathing harder.',
    'Most sodium comes from packaged and prepared food.',
    'Check the serving size first.',
  ],
  body: `
Salt makes your body hold on to water. That extra fluid can make it harder to breathe. You do not have to eat dull food to cut back. It starts with knowing where the salt is.

## Where it hides

On a food label, salt shows up as sodium. More than 70 percent of the sodium we eat comes from packaged and prepared food. So the shaker on your table is just a small part.

Canned soup, deli meat, frozen dinners and takeout often have a lot. Even bread can add up, though it does not taste salty.

## How much is too much?

The general guide for adults is less than 2,300 milligrams of sodium a day. Labels write milligrams as mg. Your clinician may give you a different limit. If so, use that one.

## Read a label in three steps

1. **Find the serving size.** The numbers are for one serving. If you eat two, double them.
2. **Find the sodium line.** Look at the percent Daily Value next to it.
3. **Think five and twenty.** For one serving, about 5 percent or less is low. And 20 percent or more is high.

The Food Scanner in this app shows amounts for 100 grams of a food. That is handy when you compare two brands. But it is not the same as a serving, so use the package for the five and twenty rule.

## Keep the flavor

- Try lemon, garlic, herbs or vinegar in place of salt.
- Compare two brands and pick the one with less sodium.
- Rinse canned beans and vegetables.
- When you eat out, ask for sauce on the side.

Ask your clinician before you use a salt substitute. Some do not mix well with certain medicines.

Change one thing at a time. Eating enough still matters, so speak up if less salt means that you eat less.
`,
  contactReasons: [
    'You have new swelling in your legs. Call now.',
    'You are more short of breath than usual.',
    'You are not sure how much salt or fluid is right for you.',
  ],
  relatedToolId: 'foodScanner',
  sourceIds: ['FDA2', 'NIH2', 'MAYO3', 'PARK'],
  statementsToVerify: [
    'The examples of salty foods and ways to cut back (general knowledge)',
    'Ask before using a salt substitute (general knowledge)',
  ],
  reviewedOn: null,
};
