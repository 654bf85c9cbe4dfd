import type { PortraitParameters } from '@coach/domain/scenario';

/** SVG path data in the portrait's 100-unit view box. */
interface HairShape {
  /** Drawn behind the neck and face. */
  backPath?: string;
  /** Drawn over the face. */
  frontPath?: string;
  /** Stroked in translucent white. */
  highlightPath: string;
  coversEars?: boolean;
}

export const HAIR_SHAPES: Record<PortraitParameters['hairStyle'], HairShape> = {
  long: {
    coversEars: true,
    backPath:
      'M50 15C33 15 25 28 25 45C25 60 24 72 21 84Q35 90 50 86Q65 90 79 84C76 72 75 60 75 45C75 28 67 15 50 15Z',
    frontPath: 'M50 18C35 18 27 30 27 52L31 51C32 40 45 37 52 28C56 36 68 40 69 51L73 52C73 30 65 18 50 18Z',
    highlightPath: 'M46 22Q35 26 31 37M58 23Q66 27 69 36',
  },
  wavy: {
    coversEars: true,
    backPath:
      'M50 15C35 14 26 24 26 36C26 43 20 46 22 54C24 61 17 65 20 73C22 82 34 85 50 82C66 85 78 82 80 73C83 65 76 61 78 54C80 46 74 43 74 36C74 24 65 14 50 15Z',
    frontPath:
      'M50 18C35 18 27 30 27 51L31 50C31 42 39 39 41 30C46 37 54 34 60 38C65 41 68 44 69 50L73 51C73 30 65 18 50 18Z',
    highlightPath: 'M45 23C52 29 61 25 68 35M26 58Q27 63 24 68M74 58Q73 63 76 68',
  },
  bob: {
    coversEars: true,
    backPath:
      'M50 15C33 15 24 28 24 46C24 56 24 64 28 70Q33 73 42 71H58Q67 73 72 70C76 64 76 56 76 46C76 28 67 15 50 15Z',
    frontPath:
      'M50 18C35 18 27 30 27 52L31 51L32 41C43 39 53 35 59 29C62 36 68 40 69 51L73 52C73 30 65 18 50 18Z',
    highlightPath: 'M54 22Q45 31 33 34M65 25Q71 33 72 43',
  },
  bun: {
    backPath: 'M40 15a10 8.5 0 1 1 20 0a10 8.5 0 1 1 -20 0Z',
    frontPath: 'M50 17C35 17 27 29 30 47L32 47C33 38 44 36 50 29C56 36 67 38 68 47L70 47C73 29 65 17 50 17Z',
    highlightPath: 'M45 23Q37 26 34 34M55 23Q63 26 66 34M44 16Q50 14 56 16',
  },
  ponytail: {
    backPath: 'M60 21C70 13 81 22 80 37C79 49 83 58 77 72C70 66 68 58 68 48Z',
    frontPath: 'M50 17C35 17 27 29 30 47L32 47C33 41 38 37 41 31C49 37 65 35 68 47L70 47C73 29 65 17 50 17Z',
    highlightPath: 'M44 24Q56 23 65 32M74 27Q77 40 76 55',
  },
  curly: {
    backPath:
      'M50 12a9 9 0 0 1 15 3a9 9 0 0 1 11 11a9 9 0 0 1 4 15a9 9 0 0 1 -3 15a8 8 0 0 1 -11 9H34a8 8 0 0 1 -11 -9a9 9 0 0 1 -3 -15a9 9 0 0 1 4 -15a9 9 0 0 1 11 -11a9 9 0 0 1 15 -3Z',
    frontPath:
      'M30 45C26 26 38 18 50 18C62 18 74 26 70 45a7 7 0 0 1 -5 -9a7 7 0 0 1 -10 -4a7 7 0 0 1 -10 0a7 7 0 0 1 -10 4a7 7 0 0 1 -5 9Z',
    highlightPath: 'M30 27q1 -5 6 -5M43 19q4 -3 8 0M61 21q5 0 6 5M73 36q3 3 1 7M25 38q-2 4 0 7',
  },
  pixie: {
    frontPath:
      'M51 16C35 15 26 28 30 47L32.5 50L33 40C42 40 53 36 59 31C61 37 65 39 67 41L67.5 50L70 47C74 30 67 17 51 16Z',
    highlightPath: 'M56 22Q47 31 35 33M48 20Q40 22 35 27',
  },
  cropped: {
    frontPath:
      'M50 19C36 19 29 28 30.5 46L32.5 47L34 36Q35 31 40 31H60Q65 31 66 36L67.5 47L69.5 46C71 28 64 19 50 19Z',
    highlightPath: 'M40 25Q50 21.5 60 25',
  },
  sidePart: {
    frontPath:
      'M38 21C30 23 28 33 30.5 46L32.5 48C33 41 35 37 38 31C46 35 57 34 63 32C66 37 67 41 67.5 48L69.5 46C73 33 71 24 65 20C58 14 44 15 38 21Z',
    highlightPath: 'M41 24Q52 19 63 24M44 28.5Q53 30 62 28',
  },
  tousled: {
    frontPath:
      'M30.5 47C28 40 27 34 29 29L26 27Q32 25 34 20Q39 16 44 17L45 13Q50 16 55 15L61 13L61 17Q68 19 70 25L74 26L71.5 30C73 35 72 40 69.5 47L67.5 48L65 36L61 33L57 37L54 32Q49 37 43 37L44 33Q40 36 35 37L32.5 48Z',
    highlightPath: 'M37 28Q42 22 49 22M55 21Q62 22 65 28',
  },
  receding: {
    frontPath:
      'M40 23C31 26 28 35 30.5 47L32.5 48C33 41 36 38 36 33Q37 27 40 23ZM60 23C69 26 72 35 69.5 47L67.5 48C67 41 64 38 64 33Q63 27 60 23ZM39 24Q50 17 61 24Q56 24 54 27Q50 29 46 27Q44 24 39 24Z',
    highlightPath: 'M34 31Q32 35 32 39M66 31Q68 35 68 39',
  },
  bald: { highlightPath: 'M40 29Q45 25 52 25.5' },
  headscarf: {
    coversEars: true,
    frontPath:
      'M50 15C33 15 25 28 25 46C25 58 28 67 32 74L27 82Q50 102 73 82L68 74C72 67 75 58 75 46C75 28 67 15 50 15ZM50 29C58 31 67 37 67.5 48C67 62 59 72 50 72C41 72 33 62 32.5 48C33 37 42 31 50 29Z',
    highlightPath: 'M30 42Q34 27 54 22M36 76Q52 84 67 68M38 84Q54 90 66 79',
  },
};
