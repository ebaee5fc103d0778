import type en from '../en/roadData';

export default {
  title: 'Vegdata',
  subtitle: 'Lagrede fylker virker uten dekning',
  storedSection: 'På denne telefonen',
  availableSection: 'Fylker',
  otherSection: 'Andre fylker',
  download: 'Last ned {{name}}',
  update: 'Oppdater',
  resume: 'Fortsett',
  ready: 'Klar',
  updateAvailable: 'Oppdatering tilgjengelig',
  downloadedToday: 'lastet ned i\u00a0dag',
  downloadedOn: 'lastet ned {{date}}',
  queued: 'Venter',
  progress: '{{stored}} av {{total}}',
  progressLabel: 'Laster ned {{name}}',
  openNavigator: 'Åpne navigatoren',
  noneStored: 'Ingen fylker er lagret',
  offlineNotice: 'Du er uten nett. Nedlasting og oppdatering krever dekning.',
  listFailed: {
    title: 'Kunne ikke hente fylkene',
    message: 'Serveren svarte ikke. Sjekk dekningen og prøv igjen.',
  },
  intro: {
    title: 'Hvor jobber du?',
    message: 'Last ned minst ett fylke for å bruke navigatoren.',
  },
  failure: {
    connectionLost: 'Mistet forbindelsen ved {{percent}} %',
    serverError: 'Serverfeil ved {{percent}} %',
    interrupted: 'Stoppet ved {{percent}} %',
    storageFull:
      'Ikke nok plass. Fylket trenger omtrent {{size}} på telefonen.',
    tooLarge: 'Over grensen på {{limit}} vegsegmenter',
  },
  offline: {
    title: 'Ingen forbindelse',
    message:
      'Du trenger dekning for å laste ned det første fylket. Listen vises så snart du er på nett.',
  },
  empty: {
    title: 'Ingen fylker ennå',
    message:
      'Serveren har ikke hentet vegdata. Kontakt administratoren, og prøv igjen.',
  },
  unreadable: {
    title: 'Kan ikke lese vegdataene',
    message:
      'Frigjør plass hvis telefonen er full, og prøv igjen. Hjelper ikke det, må du fjerne vegdataene og laste dem ned på nytt.',
  },
  reset: {
    action: 'Fjern vegdata',
    title: 'Fjerne alle vegdata?',
    message:
      'Du får ikke vegreferanser før du laster ned et fylke igjen. Registreringer og spor beholdes.',
  },
  remove: {
    action: 'Fjern',
    label: 'Fjern {{name}}',
    title: 'Fjerne {{name}}?',
    message:
      'Du får ikke vegreferanser i fylket før du laster det ned igjen. Registreringer og spor beholdes.',
  },
} satisfies typeof en;
