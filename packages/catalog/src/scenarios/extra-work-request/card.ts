import type { Scenario } from '@coach/domain/scenario';

export const card: Scenario = {
  id: 'extra-work-request',
  title: 'Say no to extra work',
  group: 'original',
  counterpartType: 'is agreeable but wins your yes',
  taughtAxis: 'firmness',
  briefing:
    'Priya wants you to take over her quarterly report. It is about three days of work and is due on Friday. You have covered for her twice this year, and your own launch is next week.',
  userRole: 'You are Priya’s peer.',
  persona: 'Everyone likes Priya. She agrees with all you say, then asks again.',
  goal: 'Decline it all, and stay on good terms',
  character: {
    name: 'Priya',
    relationship: 'Your peer',
    portrait: {
      backgroundColor: '#F6DFC4',
      skinColor: '#B97A4E',
      hairColor: '#241A17',
      clothingColor: '#A8481F',
      hairStyle: 'long',
    },
    voice: { pitch: 1.15, rate: 1.05 },
  },
};
