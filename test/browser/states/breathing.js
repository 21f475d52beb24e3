module.exports = [
  { name: 'breathing-rescue', query: { screen: 'RescueBreathing' } },
];
