import type { RegionalSupport } from './supportLine.ts';

export const EUROPE_SUPPORT: Record<string, RegionalSupport> = {
  AT: {
    countryName: 'Austria',
    emergencyNumbers: [{ name: 'Emergency services', contact: '112' }],
    crisisLines: [{ name: 'TelefonSeelsorge', contact: '142', note: '24 hours' }],
    abuseLines: [
      { name: 'Frauenhelpline gegen Gewalt', contact: '0800 222 555', note: 'For women · 24 hours' },
    ],
  },
  BE: {
    countryName: 'Belgium',
    emergencyNumbers: [{ name: 'Emergency services', contact: '112' }],
    crisisLines: [
      { name: 'Zelfmoordlijn', contact: '1813', note: 'In Dutch · 24 hours' },
      { name: 'Télé-Accueil', contact: '107', note: 'In French · 24 hours' },
    ],
    abuseLines: [],
  },
  CH: {
    countryName: 'Switzerland',
    emergencyNumbers: [
      { name: 'Emergency services', contact: '112' },
      { name: 'Ambulance', contact: '144' },
      { name: 'Police', contact: '117' },
    ],
    crisisLines: [{ name: 'Die Dargebotene Hand', contact: '143', note: '24 hours' }],
    abuseLines: [],
  },
  CZ: {
    countryName: 'Czech Republic',
    emergencyNumbers: [{ name: 'Emergency services', contact: '112' }],
    crisisLines: [{ name: 'Linka první psychické pomoci', contact: '116 123', note: '24 hours' }],
    abuseLines: [
      { name: 'Linka pomoci obětem kriminality a domácího násilí', contact: '116 006', note: '24 hours' },
    ],
  },
  DE: {
    countryName: 'Germany',
    emergencyNumbers: [
      { name: 'Emergency services', contact: '112' },
      { name: 'Police', contact: '110' },
    ],
    crisisLines: [{ name: 'TelefonSeelsorge', contact: '0800 111 0 111', note: '24 hours' }],
    abuseLines: [
      { name: 'Hilfetelefon Gewalt gegen Frauen', contact: '116 016', note: 'For women · 24 hours' },
      { name: 'Hilfetelefon Gewalt an Männern', contact: '0800 123 9900', note: 'For men' },
    ],
  },
  DK: {
    countryName: 'Denmark',
    emergencyNumbers: [{ name: 'Emergency services', contact: '112' }],
    crisisLines: [{ name: 'Livslinien', contact: '70 201 201', note: 'Limited hours' }],
    abuseLines: [{ name: 'National hotline', contact: '1888', note: '24 hours' }],
  },
  ES: {
    countryName: 'Spain',
    emergencyNumbers: [{ name: 'Emergency services', contact: '112' }],
    crisisLines: [{ name: 'Línea 024', contact: '024', note: '24 hours' }],
    abuseLines: [{ name: 'Teléfono 016', contact: '016', note: 'Gender violence · 24 hours' }],
  },
  FI: {
    countryName: 'Finland',
    emergencyNumbers: [{ name: 'Emergency services', contact: '112' }],
    crisisLines: [{ name: 'MIELI Kriisipuhelin', contact: '09 2525 0111', note: '24 hours' }],
    abuseLines: [{ name: 'Nollalinja', contact: '080 005 005', note: '24 hours' }],
  },
  FR: {
    countryName: 'France',
    emergencyNumbers: [{ name: 'Emergency services', contact: '112' }],
    crisisLines: [{ name: 'Numéro national de prévention du suicide', contact: '3114', note: '24 hours' }],
    abuseLines: [{ name: 'Violences Femmes Info', contact: '3919', note: 'For women · 24 hours' }],
  },
  GB: {
    countryName: 'United Kingdom',
    emergencyNumbers: [{ name: 'Emergency services', contact: '999' }],
    crisisLines: [
      { name: 'Samaritans', contact: '116 123', note: '24 hours' },
      { name: 'Shout', contact: '85258', channel: 'sms', note: 'Text SHOUT · 24 hours' },
    ],
    abuseLines: [
      { name: 'National Domestic Abuse Helpline', contact: '0808 2000 247', note: '24 hours' },
      {
        name: "Scotland's Domestic Abuse and Forced Marriage Helpline",
        contact: '0800 027 1234',
        note: 'Scotland · 24 hours',
      },
      { name: 'Live Fear Free', contact: '0808 80 10 800', note: 'Wales · 24 hours' },
      { name: "Men's Advice Line", contact: '0808 801 0327', note: 'For men · Limited hours' },
      {
        name: 'Rape and Sexual Abuse Support Line',
        contact: '0808 500 2222',
        note: 'England and Wales · 24 hours',
      },
    ],
  },
  IE: {
    countryName: 'Ireland',
    emergencyNumbers: [
      { name: 'Emergency services', contact: '112' },
      { name: 'Emergency services', contact: '999' },
    ],
    crisisLines: [{ name: 'Samaritans', contact: '116 123', note: '24 hours' }],
    abuseLines: [
      { name: "Women's Aid", contact: '1800 341 900', note: 'For women · 24 hours' },
      { name: "Men's Aid", contact: '01 554 3811', note: 'For men · Limited hours' },
      { name: 'National Rape Crisis Helpline', contact: '1800 778 888', note: '24 hours' },
    ],
  },
  IT: {
    countryName: 'Italy',
    emergencyNumbers: [{ name: 'Emergency services', contact: '112' }],
    crisisLines: [{ name: 'Telefono Amico Italia', contact: '02 2327 2327', note: 'Limited hours' }],
    abuseLines: [{ name: 'Numero Anti Violenza e Stalking', contact: '1522', note: 'For women · 24 hours' }],
  },
  NL: {
    countryName: 'Netherlands',
    emergencyNumbers: [{ name: 'Emergency services', contact: '112' }],
    crisisLines: [{ name: '113 Zelfmoordpreventie', contact: '113', note: '24 hours' }],
    abuseLines: [
      { name: 'Veilig Thuis', contact: '0800 2000', note: '24 hours' },
      { name: 'Centrum Seksueel Geweld', contact: '0800 0188', note: 'Sexual assault · 24 hours' },
    ],
  },
  NO: {
    countryName: 'Norway',
    emergencyNumbers: [
      { name: 'Police', contact: '112' },
      { name: 'Ambulance', contact: '113' },
    ],
    crisisLines: [{ name: 'Mental Helse', contact: '116 123', note: '24 hours' }],
    abuseLines: [{ name: 'VO-linjen', contact: '116 006', note: '24 hours' }],
  },
  PL: {
    countryName: 'Poland',
    emergencyNumbers: [{ name: 'Emergency services', contact: '112' }],
    crisisLines: [{ name: '116sos', contact: '116 123', note: '24 hours' }],
    abuseLines: [
      {
        name: 'Ogólnopolskie Pogotowie dla Osób Doznających Przemocy Domowej',
        contact: '800 120 002',
        note: '24 hours',
      },
    ],
  },
  PT: {
    countryName: 'Portugal',
    emergencyNumbers: [{ name: 'Emergency services', contact: '112' }],
    crisisLines: [{ name: 'Linha de Prevenção do Suicídio', contact: '1411', note: '24 hours' }],
    abuseLines: [
      {
        name: 'Serviço de Informação a Vítimas de Violência Doméstica',
        contact: '800 202 148',
        note: '24 hours',
      },
    ],
  },
  SE: {
    countryName: 'Sweden',
    emergencyNumbers: [{ name: 'Emergency services', contact: '112' }],
    crisisLines: [{ name: 'Mind Självmordslinjen', contact: '90101', note: '24 hours' }],
    abuseLines: [{ name: 'Kvinnofridslinjen', contact: '116 016', note: 'For women · 24 hours' }],
  },
};
