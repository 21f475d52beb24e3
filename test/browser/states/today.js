module.exports = [
  { name: 'today-sunrise', query: { screen: 'Today' } },
  { name: 'today-day', query: { screen: 'Today', now: '2027-03-30T14:30' } },
  { name: 'today-night', query: { screen: 'Today', now: '2027-03-30T21:00' } },
  {
    name: 'recovery-database',
    query: { storage: 'unreadable', screen: 'Today' },
  },
];
