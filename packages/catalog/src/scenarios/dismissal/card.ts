import type { Scenario } from '@coach/domain/scenario';

export const card: Scenario = {
  id: 'dismissal',
  title: 'Let someone go',
  group: 'original',
  counterpartType: 'bargains for one more chance',
  taughtAxis: 'clarity',
  briefing:
    'Martin has been an account manager for six years. His 90-day improvement plan ended last week with two of three targets missed. The decision is final and HR has approved it. Today is his last day, with eight weeks’ pay. HR meets him at two.',
  userRole: 'You are Martin’s manager.',
  persona: 'Martin is a born salesman. He hears any maybe as a deal to be closed.',
  goal: 'Say it plainly, keep it final, and cover what happens next',
  character: {
    name: 'Martin',
    relationship: 'Your report',
    portrait: {
      backgroundColor: '#E2DDD3',
      skinColor: '#F0C9A8',
      hairColor: '#6B4A32',
      clothingColor: '#4E5D6C',
      hairStyle: 'receding',
      accessory: 'glasses',
    },
    voice: { pitch: 0.85, rate: 1.02 },
  },
};
