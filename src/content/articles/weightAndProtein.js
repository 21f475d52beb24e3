export const WEIGHT_AND_PROTEIN = {
  id: 'weight-and-protein',
  topicId: 'nutrition',
  title: 'Food, protein and your weight',
  summary: 'How to eat to keep up your strength.',
  keyPoints: [
    'Too little weight and too much can both cause trouble.',
    'Try to eat protein at least twice a day.',
    'Report weight loss that you did not plan.',
  ],
  body: `
You breathe with muscles, and muscles need fuel. Yet it is easy to eat too little when you are tired or short of breath. Between two and four in ten people with COPD do not get the nutrition they need. So what you eat is a real part of your care.

## Make room for protein

Protein helps you keep your muscles. Try to have some at least twice a day. It does not have to mean cooking a big meal.

- Eggs are quick, and soft to chew.
- Yogurt, milk and cheese need no cooking.
- Fish or chicken can be cooked once and eaten twice.
- Peanut butter goes well on toast or fruit.
- Beans, lentils and tofu count too.

If you follow a special diet, such as for your kidneys or for diabetes, ask before you change it.

## If you are losing weight

Weight loss can creep up on you. You may first notice a loose ring or belt. If you did not plan it, tell your clinician, whatever your size.

Small meals through the day are often easier than big ones. Keep a snack by your chair. This is not the time to fear calories. They are the energy your body runs on.

## If you carry extra weight

Extra weight can make breathing harder work. But do not start a strict diet on your own. Ask what weight is right for you, and how to get there while you keep your strength.

## Is there a COPD diet?

You may read that eating fewer carbs, such as bread and sweets, helps you breathe. It may help some people, but the proof is limited.

A dietitian is an expert in food and health. They can build a plan around your tastes, your budget and your energy. Ask your clinician to refer you.
`,
  contactReasons: [
    'You are losing weight without trying.',
    'You feel weaker, or have little wish to eat.',
    'You have new swelling in your legs. Call now.',
  ],
  relatedToolId: 'foodScanner',
  sourceIds: ['TAMU', 'MAYO3', 'PARK', 'ALA5'],
  statementsToVerify: [
    'Small meals are easier, and a dietitian can help (secondary source)',
    'The role and examples of protein, and asking first on a kidney or diabetes diet (general knowledge)',
  ],
  reviewedOn: null,
};
