import type { RegionalSupport } from './supportLine.ts';

export const AFRICA_SUPPORT: Record<string, RegionalSupport> = {
  KE: {
    countryName: 'Kenya',
    emergencyNumbers: [{ name: 'Emergency services', contact: '999' }],
    crisisLines: [{ name: 'Befrienders Kenya', contact: '+254 722 178 177', note: 'Limited hours' }],
    abuseLines: [
      {
        name: 'Coalition on Violence Against Women',
        contact: '0800 720 553',
        note: 'For women · Limited hours',
      },
    ],
  },
  ZA: {
    countryName: 'South Africa',
    emergencyNumbers: [
      { name: 'Emergency services', contact: '112' },
      { name: 'Police', contact: '10111' },
      { name: 'Ambulance', contact: '10177' },
    ],
    crisisLines: [{ name: 'Suicide Crisis Line', contact: '0800 567 567', note: '24 hours' }],
    abuseLines: [{ name: 'Gender-Based Violence Command Centre', contact: '0800 428 428', note: '24 hours' }],
  },
};
