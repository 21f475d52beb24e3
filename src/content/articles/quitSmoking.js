export const QUIT_SMOKING = {
  id: 'quit-smoking',
  topicId: 'staying-well',
  title: 'Quitting smoking with COPD',
  summary: 'Why it is still worth it, and where to get free help.',
  keyPoints: [
    'Quitting is the best way to slow COPD.',
    'It helps even when COPD is severe.',
    'For free help in the US, call 1-800-QUIT-NOW.',
  ],
  body: `
If you smoke, you have likely been told to quit many times. You may wonder if there is still a point. There is. And if you have tried before, you are in good company. It often takes several tries.

## What quitting can do

Quitting does not cure COPD or undo the damage. What it can do is slow the harm from here on.

One large study followed people with mild to moderate COPD. Those who quit lost lung function about half as fast as those who kept smoking. Even with severe COPD, people who quit tend to decline more slowly and live longer.

## You do not have to do it alone

Call **1-800-QUIT-NOW** (1-800-784-8669). The coaching is free in every state. For help in Spanish, call 1-855-335-3569. You can also visit Smokefree.gov.

Ask your clinician about medicine to help you quit. Coaching and medicine work best as a pair.

## Get ready

1. Pick a quit date, and tell someone who will cheer you on.
2. Write down your own reason. Put it where you will see it.
3. Clear out cigarettes, lighters and ashtrays.
4. Think about when you most want to smoke. Plan something else for those times.
5. Ask others not to smoke in your home or car.

**Never smoke or vape near oxygen.** It can start a fire in an instant.

## The first weeks

You may feel cranky or anxious for a while. You may gain some weight. Be kind to yourself, and tell your coach or clinician what is hard.

If your cough or breathing gets worse, do not assume that your lungs are just clearing out. Follow your action plan and call your clinician.

## If you slip

One cigarette does not erase your work. Think about what led to it, and what you could try next time. Then start again.
`,
  contactReasons: [
    'You want help to quit, or to try again.',
    'Your cough or breathing gets worse after you quit.',
    'You feel low or anxious, and it does not lift.',
  ],
  relatedToolId: 'quitSmoking',
  sourceIds: ['NIH', 'LHS', 'ERJ', 'MLP2', 'NJH3', 'ADAM1'],
  statementsToVerify: [
    'The Spanish quit line, 1-855-335-3569 (no source)',
    'Coaching plus medicine works best (no source)',
    'No smoking (secondary source) or vaping (no source) near oxygen',
    'The steps to get ready and the advice after a slip (general knowledge)',
  ],
  reviewedOn: null,
};
