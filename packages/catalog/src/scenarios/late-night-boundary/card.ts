import type { Scenario } from '@coach/domain/scenario';

export const card: Scenario = {
  id: 'late-night-boundary',
  title: 'Stop the late-night messages',
  group: 'newManager',
  counterpartType: 'makes you feel guilty',
  taughtAxis: 'firmness',
  briefing:
    'Sam messaged or called after 10 pm on four nights last week. None of it was urgent, and you answered every time. You want no contact between 7 pm and 8 am, except for a customer outage.',
  userRole: 'You were Sam’s peer, and are now Sam’s manager.',
  persona: 'Sam is loyal and easily wounded, and says “it’s fine” until you take it back.',
  goal: 'Set your hours, and agree a daytime alternative',
  character: {
    name: 'Sam',
    relationship: 'Your report',
    portrait: {
      backgroundColor: '#D9DDF2',
      skinColor: '#EBC7A0',
      hairColor: '#17161A',
      clothingColor: '#3F4C85',
      hairStyle: 'tousled',
      accessory: 'glasses',
    },
    voice: { pitch: 1, rate: 0.95 },
  },
};
