import type { Scenario } from '@coach/domain/scenario';

export const card: Scenario = {
  id: 'interrupting-colleague',
  title: 'Stop a colleague interrupting',
  group: 'original',
  counterpartType: 'talks over you',
  taughtAxis: 'firmness',
  briefing:
    'In Tuesday’s planning meeting Dana cut off a junior colleague three times, and the junior’s proposal was never heard. Two people have stopped speaking in meetings.',
  userRole: 'You lead Dana’s team.',
  persona: 'Dana is quick, often right, and already on to her own topic before you finish yours.',
  goal: 'Finish your point, and agree that others get to finish theirs',
  character: {
    name: 'Dana',
    relationship: 'Senior engineer on your team',
    portrait: {
      backgroundColor: '#D3EAE4',
      skinColor: '#F5D5C0',
      hairColor: '#B8431F',
      clothingColor: '#27505A',
      hairStyle: 'pixie',
      accessory: 'glasses',
    },
    voice: { pitch: 1.05, rate: 1.15 },
  },
};
