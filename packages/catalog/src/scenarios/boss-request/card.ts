import type { Scenario } from '@coach/domain/scenario';

export const card: Scenario = {
  id: 'boss-request',
  title: 'Push back on your boss',
  group: 'newManager',
  counterpartType: 'treats everything as urgent',
  taughtAxis: 'outcome',
  briefing:
    'Victor wants your team of five to build a sales dashboard by the end of the month. It is three weeks of work. The team is fully committed to the data migration, due the same day, and already works late.',
  userRole: 'You manage the team and report to Victor.',
  persona: 'Victor is always between two calls. Everything is top priority, and he hears “maybe” as “yes”.',
  goal: 'Decline to do both, and agree what happens instead',
  character: {
    name: 'Victor',
    relationship: 'Your director',
    portrait: {
      backgroundColor: '#D5E0EE',
      skinColor: '#6B4229',
      hairColor: '#B4B4B2',
      clothingColor: '#22365A',
      hairStyle: 'bald',
      facialHair: 'beard',
    },
    voice: { pitch: 0.8, rate: 1.12 },
  },
};
