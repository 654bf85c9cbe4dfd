import type { Scenario } from '@coach/domain/scenario';

export const card: Scenario = {
  id: 'missed-deadlines',
  title: 'Address missed deadlines',
  group: 'original',
  counterpartType: 'has a reason for everything',
  taughtAxis: 'outcome',
  briefing:
    'Carlos delivered the weekly client report late in three of the last four weeks, never with a warning. It is due on Thursday at noon. The client has complained.',
  userRole: 'You are Carlos’s manager.',
  persona:
    'Carlos is a friendly, careful analyst. He can explain every delay, and none of them was his doing.',
  goal: 'Get him to own it, and agree how it stays on time',
  character: {
    name: 'Carlos',
    relationship: 'An analyst on your team',
    portrait: {
      backgroundColor: '#DCE8D2',
      skinColor: '#C39A6B',
      hairColor: '#2A1F1A',
      clothingColor: '#3F6248',
      hairStyle: 'tousled',
      facialHair: 'stubble',
    },
    voice: { pitch: 0.95, rate: 1.08 },
  },
};
