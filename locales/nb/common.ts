import en from '../en/common';

export default {
  back: 'Tilbake',
  cancel: 'Avbryt',
  clear: 'Tøm',
  close: 'Lukk',
  delete: 'Slett',
  edit: 'Rediger',
  loading: 'Laster',
  ok: 'OK',
  retry: 'Prøv igjen',
  retryFailed: 'Det virker fortsatt ikke.',
  save: 'Lagre',
  search: 'Søk',
  tryAgain: 'Prøv igjen',
  today: 'I dag',
  tomorrow: 'I morgen',
  yesterday: 'I går',
  discard: {
    title: 'Forkaste endringene?',
    message: 'Det du har lagt inn, er ikke lagret.',
    confirm: 'Forkast endringene',
  },
  loadFailed: {
    title: 'Kunne ikke laste inn',
    message: 'Ingenting er tapt. Prøv igjen, eller start appen på nytt.',
  },
  startFailed: {
    title: 'Vegmeter kunne ikke starte',
    message:
      'Kunne ikke åpne det du har lagret. Frigjør plass hvis telefonen er full, og prøv igjen. Ikke slett appen, for da mister du det som ikke er lastet opp.',
  },
  renderFailed: {
    title: 'Denne siden sluttet å virke',
    message:
      'Alt du har lagret, ligger fortsatt på telefonen, og opplastingen fortsetter.',
    recordingMessage:
      'Sporingen pågår fortsatt, og alt du har lagret, ligger på telefonen.',
    action: 'Tilbake til start',
  },
  errors: {
    network: {
      title: 'Ingen forbindelse',
      message: 'Fikk ikke kontakt med serveren. Prøv igjen når du har dekning.',
    },
    server: {
      title: 'Serveren svarte ikke som ventet',
      message: 'Ingenting er tapt. Prøv igjen om litt.',
    },
    storageFull: {
      title: 'Telefonen er full',
      message:
        'Frigjør plass og prøv igjen. Det du har fylt ut, er her fortsatt.',
    },
    unknown: {
      title: 'Det gikk ikke',
      message: 'Ingenting ble endret. Prøv igjen.',
    },
  },
  dateRange: {
    title: 'Dato',
    any: 'Alle datoer',
    today: 'I dag',
    lastWeek: 'Siste 7 dager',
    lastMonth: 'Siste 30 dager',
    nextWeek: 'Neste 7 dager',
    nextMonth: 'Neste 30 dager',
    custom: 'Velg datoer',
    firstDay: 'Første dag',
    lastDay: 'Siste dag',
    apply: 'Vis disse datoene',
  },
  tabs: {
    navigator: 'Navigator',
    register: 'Registrer',
    tracking: 'Sporing',
    workOrders: 'Ordrer',
    settings: 'Innstillinger',
  },
} satisfies typeof en;
