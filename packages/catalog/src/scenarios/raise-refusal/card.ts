import type { Scenario } from '@coach/domain/scenario';

export const card: Scenario = {
  id: 'raise-refusal',
  title: 'Turn down a pay rise',
  group: 'original',
  counterpartType: 'gives ultimatums',
  taughtAxis: 'outcome',
  briefing:
    'Aisha, your strongest developer, has asked for 15% more. The budget is closed until the April review. You can offer the lead of the platform project, a training budget and a written promotion case for April. You cannot promise its result.',
  userRole: 'You are Aisha’s manager.',
  persona: 'Aisha is precise and well prepared. She puts everything as either/or.',
  goal: 'Say no for now, and agree a path with a date',
  character: {
    name: 'Aisha',
    relationship: 'Your strongest developer',
    portrait: {
      backgroundColor: '#EBDDEA',
      skinColor: '#A66B44',
      hairColor: '#6B2D5C',
      clothingColor: '#2F4858',
      hairStyle: 'headscarf',
    },
    voice: { pitch: 1.02, rate: 1 },
  },
};
