import type { Scenario } from '@coach/domain/scenario';

export const card: Scenario = {
  id: 'friend-rejection',
  title: 'Turn down a friend',
  group: 'newManager',
  counterpartType: 'takes it personally',
  taughtAxis: 'empathy',
  briefing:
    'Mia, a close friend, applied for the team lead role with your encouragement, and you chaired the panel. It went to a candidate with more experience of leading projects. Her technical interview was the strongest. The announcement is tomorrow.',
  userRole: 'You chaired the panel, and you are Mia’s friend.',
  persona:
    'Mia is warm, funny and easily hurt. To her, a decision about the job is a verdict on the friendship.',
  goal: 'Tell her plainly and truthfully, acknowledge the hurt, and offer real support',
  character: {
    name: 'Mia',
    relationship: 'Your friend',
    portrait: {
      backgroundColor: '#F5E8BE',
      skinColor: '#EDC3A2',
      hairColor: '#7B3F24',
      clothingColor: '#2E6F73',
      hairStyle: 'wavy',
      accessory: 'earrings',
    },
    voice: { pitch: 1.15, rate: 1.04 },
  },
};
