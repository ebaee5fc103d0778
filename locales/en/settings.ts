export default {
  title: 'Settings',
  fieldWork: 'In the field',
  display: 'Display',
  account: 'Account',
  uploadsUnreadable: {
    title: 'The upload status is unknown',
    message: 'Your saved work could not be read. Restart the app.',
  },
  gpsInterval: {
    title: 'GPS interval',
    value: 'Every {{seconds}} s or 10 m',
    description:
      'A track gets a point after this time or after 10 metres, whichever comes first.',
    seconds: '{{seconds}} s',
    decrease: 'Shorter interval',
    increase: 'Longer interval',
  },
  photoQuality: {
    title: 'Photo quality',
    low: 'Low',
    lowDescription: 'Uploads fastest on weak coverage',
    standard: 'Standard',
    standardDescription: 'Right for most documentation',
    high: 'High',
    highDescription: 'Shows fine cracks and small text',
  },
  language: {
    title: 'Language',
    system: 'Same as the phone',
    en: 'English',
    nb: 'Norsk bokmål',
  },
  colorScheme: {
    title: 'Appearance',
    system: 'Same as the phone',
    light: 'Light',
    dark: 'Dark',
  },
  organisation: 'Organisation',
  role: 'Role',
  roadDataCredit:
    'Inneholder data under norsk lisens for offentlige data (NLOD) tilgjengeliggjort av Statens vegvesen.',
  basemapCredit: 'Coastline and municipalities: Kartverket, CC BY 4.0.',
};
