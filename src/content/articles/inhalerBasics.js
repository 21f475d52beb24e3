export const INHALER_BASICS = {
  id: 'inhaler-basics',
  topicId: 'copd',
  title: 'Know your inhalers and medicines',
  summary: 'Daily or rescue, spray or powder, and why it matters.',
  keyPoints: [
    'A daily inhaler does not treat sudden breathlessness.',
    'Each device needs its own kind of breath.',
    'Rinse and spit after a steroid inhaler.',
  ],
  body: `
An inhaler sends medicine straight to your lungs. But it can only help if the medicine gets there. Mistakes are very common, so it is worth a fresh look at how you use yours.

## Two different jobs

- **Daily inhalers** are for steady control. You take them as prescribed, on good days too. They do not treat sudden breathlessness.
- **Rescue inhalers** are for quick relief. Your plan says when to use yours. Keep it within reach.

Not sure which is which? Ask your pharmacist to label them.

## The right breath for your device

Sprays and soft mists need a slow, deep breath in. Most powders need a strong, deep breath right from the start. The leaflet in the box tells you what yours needs.

Never breathe out into a powder inhaler, and do not use a spacer with one. If yours takes capsules, they go in the device. Never swallow them.

## Good habits

- Breathe all the way out first, away from the device.
- After you breathe in, hold your breath as your leaflet says, or as long as is comfortable.
- If your inhaler has a steroid, rinse with water and spit. This lowers the risk of thrush in your mouth.
- Watch the dose counter. At zero, it is time for a new inhaler, so order it ahead.

You may not taste the medicine. That does not mean you missed it, and it is no reason to take more.

At your next visit, bring your inhalers and show how you use them. One small fix can help.

## When it is an emergency

**Call your local emergency number** if your breathing suddenly gets worse right after a dose, or if your face or throat swells. With some inhalers, eye pain, seeing halos or trouble passing urine also needs urgent care.
`,
  contactReasons: [
    'You need your rescue inhaler more than usual.',
    'Your inhaler is hard to load, press or breathe from.',
    'You think a medicine is causing a side effect.',
  ],
  relatedToolId: 'inhalerCoach',
  sourceIds: ['MSD1', 'DPI', 'CC1', 'ACA', 'FLEX', 'ALA2', 'MOL', 'ACL'],
  statementsToVerify: [
    'Urgent help for sudden breathlessness after a dose, or a swollen face or throat (secondary source)',
    'Urgent care for eye pain, halos or trouble passing urine (secondary source for aclidinium; no source for similar medicines)',
  ],
  reviewedOn: null,
};
