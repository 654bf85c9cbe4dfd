import type { Scenario } from '@coach/domain/scenario';

export const card: Scenario = {
  id: 'withdrawn-employee',
  title: 'Reach someone who has checked out',
  group: 'original',
  counterpartType: 'goes silent',
  taughtAxis: 'empathy',
  briefing:
    'Tom, a designer, was your most engaged person. For a month he has had his camera off, given one-word answers and skipped two design reviews. His work is still on time.',
  userRole: 'You are Tom’s manager.',
  persona: 'Tom says he is fine, then says nothing. To wait in silence, send “...”.',
  goal: 'Find out what is wrong, and agree one next step',
  character: {
    name: 'Tom',
    relationship: 'Your report',
    portrait: {
      backgroundColor: '#F6D5DC',
      skinColor: '#6B4330',
      hairColor: '#15110F',
      clothingColor: '#2F7552',
      hairStyle: 'cropped',
    },
    voice: { pitch: 0.85, rate: 0.88 },
  },
};
