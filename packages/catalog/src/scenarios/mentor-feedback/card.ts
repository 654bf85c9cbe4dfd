import type { Scenario } from '@coach/domain/scenario';

export const card: Scenario = {
  id: 'mentor-feedback',
  title: 'Give feedback to the person who trained you',
  group: 'newManager',
  counterpartType: 'pulls seniority',
  taughtAxis: 'clarity',
  briefing:
    'Helen trained you four years ago. Twice this month she sent a client proposal without the required peer review. One of them had a pricing error that cost 4,000.',
  userRole: 'You have been Helen’s manager for two months.',
  persona: 'Helen is dry, exacting, and remembers your first week.',
  goal: 'Get every proposal reviewed, and keep her respect',
  character: {
    name: 'Helen',
    relationship: 'Your former mentor',
    portrait: {
      backgroundColor: '#D9E3F4',
      skinColor: '#F0C9AC',
      hairColor: '#B4B2AE',
      clothingColor: '#2B5FA8',
      hairStyle: 'bob',
    },
    voice: { pitch: 0.95, rate: 0.92 },
  },
};
