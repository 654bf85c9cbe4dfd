import type { RegionalSupport } from './supportLine.ts';

export const ASIA_PACIFIC_SUPPORT: Record<string, RegionalSupport> = {
  AU: {
    countryName: 'Australia',
    emergencyNumbers: [{ name: 'Emergency services', contact: '000' }],
    crisisLines: [{ name: 'Lifeline', contact: '13 11 14', note: '24 hours' }],
    abuseLines: [{ name: '1800RESPECT', contact: '1800 737 732', note: 'Also sexual assault · 24 hours' }],
  },
  HK: {
    countryName: 'Hong Kong',
    emergencyNumbers: [{ name: 'Emergency services', contact: '999' }],
    crisisLines: [{ name: 'The Samaritans', contact: '2896 0000', note: 'English spoken · 24 hours' }],
    abuseLines: [{ name: 'Harmony House', contact: '2522 0434', note: 'For women · 24 hours' }],
  },
  IL: {
    countryName: 'Israel',
    emergencyNumbers: [
      { name: 'Police', contact: '100' },
      { name: 'Ambulance', contact: '101' },
    ],
    crisisLines: [{ name: 'ERAN', contact: '1201', note: '24 hours' }],
    abuseLines: [],
  },
  IN: {
    countryName: 'India',
    emergencyNumbers: [{ name: 'Emergency services', contact: '112' }],
    crisisLines: [{ name: 'Tele MANAS', contact: '14416', note: '24 hours' }],
    abuseLines: [{ name: 'Women Helpline', contact: '181', note: 'For women' }],
  },
  JP: {
    countryName: 'Japan',
    emergencyNumbers: [
      { name: 'Police', contact: '110' },
      { name: 'Ambulance', contact: '119' },
    ],
    crisisLines: [{ name: 'Yorisoi Hotline', contact: '0120 279 338', note: '24 hours' }],
    abuseLines: [{ name: 'Domestic Violence Hotline Plus', contact: '0120 279 889', note: '24 hours' }],
  },
  KR: {
    countryName: 'South Korea',
    emergencyNumbers: [
      { name: 'Police', contact: '112' },
      { name: 'Ambulance', contact: '119' },
    ],
    crisisLines: [{ name: 'Suicide prevention line', contact: '109', note: '24 hours' }],
    abuseLines: [{ name: "Women's emergency line", contact: '1366', note: 'For women · 24 hours' }],
  },
  MY: {
    countryName: 'Malaysia',
    emergencyNumbers: [{ name: 'Emergency services', contact: '999' }],
    crisisLines: [{ name: 'Befrienders Kuala Lumpur', contact: '03 7627 2929', note: '24 hours' }],
    abuseLines: [
      { name: "Women's Aid Organisation", contact: '+603 3000 8858', note: 'For women · 24 hours' },
    ],
  },
  NZ: {
    countryName: 'New Zealand',
    emergencyNumbers: [{ name: 'Emergency services', contact: '111' }],
    crisisLines: [{ name: '1737 Need to talk?', contact: '1737', note: 'Call or text · 24 hours' }],
    abuseLines: [
      { name: 'Are You OK', contact: '0800 456 450', note: '24 hours' },
      { name: "Women's Refuge", contact: '0800 733 843', note: 'For women · 24 hours' },
      { name: 'Safe to Talk', contact: '0800 044 334', note: 'Sexual assault · 24 hours' },
    ],
  },
  PH: {
    countryName: 'Philippines',
    emergencyNumbers: [{ name: 'Emergency services', contact: '911' }],
    crisisLines: [{ name: 'In Touch Crisis Line', contact: '+63 2 8893 7603', note: '24 hours' }],
    abuseLines: [],
  },
  SG: {
    countryName: 'Singapore',
    emergencyNumbers: [
      { name: 'Police', contact: '999' },
      { name: 'Ambulance', contact: '995' },
    ],
    crisisLines: [{ name: 'Samaritans of Singapore', contact: '1767', note: '24 hours' }],
    abuseLines: [
      {
        name: 'National Anti-Violence and Sexual Harassment Helpline',
        contact: '1800 777 0000',
        note: '24 hours',
      },
    ],
  },
  TW: {
    countryName: 'Taiwan',
    emergencyNumbers: [
      { name: 'Police', contact: '110' },
      { name: 'Ambulance', contact: '119' },
    ],
    crisisLines: [{ name: '1925 Peace of Mind Line', contact: '1925', note: '24 hours' }],
    abuseLines: [{ name: '113 Protection Hotline', contact: '113', note: '24 hours' }],
  },
};
