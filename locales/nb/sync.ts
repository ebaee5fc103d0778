import en from '../en/sync';

export default {
  title: 'Synkronisering',
  offline: 'Uten nett',
  offlinePending: 'Uten nett · {{count}} venter',
  pending: '{{count}} venter',
  failedCount_one: '{{count}} opplasting feilet',
  failedCount_other: '{{count}} opplastinger feilet',
  notUploaded_one: '{{count}} oppføring skal lastes opp',
  notUploaded_other: '{{count}} oppføringer skal lastes opp',
  upToDate: 'Alt er lastet opp',
  lastSynced: 'Sist synkronisert {{time}}',
  waitingForCoverage: 'Fortsetter av seg selv når du får dekning',
  unreachable: 'Kunne ikke synkronisere. Prøver igjen av seg selv.',
  running: 'Synkroniserer …',
  syncNow: 'Synkroniser nå',
  states: {pending: 'Venter', synced: 'Sendt', failed: 'Feilet'},
  entities: {
    project: 'Prosjekt',
    registration: 'Registrering',
    photo: 'Bilde',
    track: 'Spor',
    workOrder: 'Arbeidsordre',
  },
  failedUploads: {
    title: 'Mislykkede opplastinger',
    subtitle: 'De blir liggende på telefonen',
    linkTitle: 'Opplastingen mislyktes',
    linkMessage: 'Ingenting er tapt. Se årsaken og prøv igjen.',
    retryAll: 'Prøv alle igjen',
    showAll: 'Vis alle {{count}}',
    emptyTitle: 'Ingen mislykkede opplastinger',
    emptyMessage: 'Alt er lastet opp eller på vei.',
  },
  reasons: {
    unreachable:
      'Fikk ikke kontakt med serveren på 10 forsøk. Appen prøver igjen av seg selv.',
    unreadable:
      'Kunne ikke leses på telefonen. Appen prøver igjen av seg selv.',
    forbidden:
      'Kontoen din kan ikke gjøre denne endringen. Spør driftslederen.',
    notFound:
      'Viser til noe som ikke finnes på serveren. Rediger og lagre på nytt.',
    tooLarge: 'Er større enn serveren tar imot.',
    invalid: 'Serveren avviste innholdet. Rediger og lagre på nytt.',
  },
} satisfies typeof en;
