import { AFRICA_SUPPORT } from './africa.ts';
import { AMERICAS_SUPPORT } from './americas.ts';
import { ASIA_PACIFIC_SUPPORT } from './asiaPacific.ts';
import { EUROPE_SUPPORT } from './europe.ts';
import type { RegionalSupport, SupportLine } from './supportLine.ts';

/** By ISO 3166-1 alpha-2 code. docs/support-lines.md gives the sources and the release check. */
export const supportByRegion: ReadonlyMap<string, RegionalSupport> = new Map(
  Object.entries({ ...AFRICA_SUPPORT, ...AMERICAS_SUPPORT, ...ASIA_PACIFIC_SUPPORT, ...EUROPE_SUPPORT }),
);

/** Shown in every region, because the device's region setting is not the user's location. */
export const internationalSupportLines: readonly SupportLine[] = [
  { name: 'Find A Helpline', contact: 'findahelpline.com', channel: 'web', note: 'Crisis lines by country' },
  {
    name: 'NO MORE Global Directory',
    contact: 'nomoredirectory.org',
    channel: 'web',
    note: 'Abuse support by country',
  },
];
