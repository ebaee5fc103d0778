import en from '../en/settings';

export default {
  title: 'Innstillinger',
  fieldWork: 'I felt',
  display: 'Visning',
  account: 'Konto',
  uploadsUnreadable: {
    title: 'Ukjent status for opplasting',
    message: 'Kunne ikke lese det du har lagret. Start appen på nytt.',
  },
  gpsInterval: {
    title: 'GPS-intervall',
    value: 'Hvert {{seconds}}. sekund eller 10\u00a0m',
    description:
      'Sporet får et punkt etter denne tiden eller etter 10 meter, avhengig av hva som kommer først.',
    seconds: '{{seconds}} s',
    decrease: 'Kortere intervall',
    increase: 'Lengre intervall',
  },
  photoQuality: {
    title: 'Bildekvalitet',
    low: 'Lav',
    lowDescription: 'Lastes opp raskest ved svak dekning',
    standard: 'Standard',
    standardDescription: 'Passer til det meste av dokumentasjon',
    high: 'Høy',
    highDescription: 'Viser fine sprekker og liten tekst',
  },
  language: {
    title: 'Språk',
    system: 'Samme som telefonen',
    en: 'English',
    nb: 'Norsk bokmål',
  },
  colorScheme: {
    title: 'Utseende',
    system: 'Samme som telefonen',
    light: 'Lyst',
    dark: 'Mørkt',
  },
  organisation: 'Organisasjon',
  role: 'Rolle',
  roadDataCredit: en.roadDataCredit,
  basemapCredit: 'Kystlinje og kommuner: Kartverket, CC BY 4.0.',
} satisfies typeof en;
