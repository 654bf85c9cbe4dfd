import type { Scenario } from '@coach/domain/scenario';

export const card: Scenario = {
  id: 'first-underperformance',
  title: 'Tell someone they’re underperforming',
  group: 'newManager',
  counterpartType: 'thinks that all is going well',
  taughtAxis: 'clarity',
  briefing:
    'Jamie joined your support team six months ago and is cheerful and well liked. Jamie closes about 20 tickets a week against a standard of 35, and a quarter are reopened. No one has said so yet. Jamie is hoping for a promotion.',
  userRole: 'You are Jamie’s manager.',
  persona: 'Jamie finds the good news in anything, and remembers only the compliments.',
  goal: 'Make the gap clear, then agree a target, support and a review date',
  character: {
    name: 'Jamie',
    relationship: 'Your report',
    portrait: {
      backgroundColor: '#D9E6E4',
      skinColor: '#F6D5BD',
      hairColor: '#C4622D',
      clothingColor: '#E9BC3A',
      hairStyle: 'ponytail',
    },
    voice: { pitch: 1.1, rate: 1.08 },
  },
};
