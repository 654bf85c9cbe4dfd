import type { RegionalSupport } from './supportLine.ts';

export const AMERICAS_SUPPORT: Record<string, RegionalSupport> = {
  BR: {
    countryName: 'Brazil',
    emergencyNumbers: [
      { name: 'Police', contact: '190' },
      { name: 'Ambulance', contact: '192' },
    ],
    crisisLines: [{ name: 'CVV', contact: '188', note: '24 hours' }],
    abuseLines: [{ name: 'Ligue 180', contact: '180', note: 'For women · 24 hours' }],
  },
  CA: {
    countryName: 'Canada',
    emergencyNumbers: [{ name: 'Emergency services', contact: '911' }],
    crisisLines: [{ name: '9-8-8 Suicide Crisis Helpline', contact: '988', note: 'Call or text · 24 hours' }],
    abuseLines: [
      {
        name: 'ShelterSafe',
        contact: 'sheltersafe.ca',
        channel: 'web',
        note: 'Local 24-hour lines for women',
      },
      { name: 'VictimLinkBC', contact: '1 800 563 0808', note: 'British Columbia · 24 hours' },
      { name: "Assaulted Women's Helpline", contact: '1 866 863 0511', note: 'Ontario · For women' },
    ],
  },
  MX: {
    countryName: 'Mexico',
    emergencyNumbers: [{ name: 'Emergency services', contact: '911' }],
    crisisLines: [{ name: 'Línea de la Vida', contact: '800 911 2000', note: '24 hours' }],
    abuseLines: [{ name: 'Red Nacional de Refugios', contact: '800 822 4460', note: 'For women · 24 hours' }],
  },
  US: {
    countryName: 'United States',
    emergencyNumbers: [{ name: 'Emergency services', contact: '911' }],
    crisisLines: [{ name: '988 Suicide & Crisis Lifeline', contact: '988', note: 'Call or text · 24 hours' }],
    abuseLines: [
      { name: 'National Domestic Violence Hotline', contact: '800 799 7233', note: '24 hours' },
      { name: 'RAINN', contact: '800 656 4673', note: 'Sexual assault · 24 hours' },
    ],
  },
};
