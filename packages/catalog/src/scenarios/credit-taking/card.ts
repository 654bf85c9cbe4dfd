import type { Scenario } from '@coach/domain/scenario';

export const card: Scenario = {
  id: 'credit-taking',
  title: 'Reclaim credit for your work',
  group: 'original',
  counterpartType: 'denies that it happened',
  taughtAxis: 'clarity',
  briefing:
    'On Monday Greg presented your churn analysis, two weeks of your work, to the leadership team as “my analysis”. Your name had been removed from the slides.',
  userRole: 'You are Greg’s peer.',
  persona: 'Greg is affable and smooth. He never remembers it the way you do.',
  goal: 'Say what happened, and get it corrected this week',
  character: {
    name: 'Greg',
    relationship: 'Your peer',
    portrait: {
      backgroundColor: '#D9E6F2',
      skinColor: '#F3D2B8',
      hairColor: '#CFA850',
      clothingColor: '#1F3158',
      hairStyle: 'sidePart',
    },
    voice: { pitch: 0.95, rate: 1.05 },
  },
};
