import type { Scenario } from '@coach/domain/scenario';

export const card: Scenario = {
  id: 'cancelled-project',
  title: 'Cancel someone’s project',
  group: 'original',
  counterpartType: 'gets angry',
  taughtAxis: 'empathy',
  briefing:
    'Nadia has led the mobile rebuild for nine months, with many weekends. Yesterday leadership cancelled it to fund the billing system, and you agreed. No one loses a job. Her team of four hears tomorrow.',
  userRole: 'You are Nadia’s manager.',
  persona: 'Nadia is proud of her work and fierce about her team. Bad news makes her angry.',
  goal: 'Own it, hear her out, and plan telling the team',
  character: {
    name: 'Nadia',
    relationship: 'Your project lead',
    portrait: {
      backgroundColor: '#F4D6D0',
      skinColor: '#C8956A',
      hairColor: '#2A1B16',
      clothingColor: '#8C2F39',
      hairStyle: 'curly',
      accessory: 'earrings',
    },
    voice: { pitch: 1.05, rate: 1.1 },
  },
};
