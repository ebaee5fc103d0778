import type en from '../en/navigator';

export default {
  copy: 'Kopier',
  copied: '{{text}} er kopiert',
  share: 'Del',
  recentre: 'Følg posisjonen min',
  camera: 'Ta stemplet bilde',
  newRegistration: 'Ny registrering',
  newRegistrationHere: 'Ny registrering her',
  routeHere: 'Vis rute hit',
  selectedPoint: 'Valgt punkt',
  distanceFromRoad: '{{distance}} fra vegen',
  accuracy: '±{{distance}}',
  lowAccuracy: '±{{distance}} · lav nøyaktighet',
  stale: 'Uten GPS i {{duration}}',
  minutes: '{{minutes}} min',
  hoursAndMinutes: '{{hours}} t {{minutes}} min',
  disabled: {
    title: 'Last ned et fylke først',
    message:
      'Navigatoren finner vegreferansen i data som ligger på telefonen, og virker derfor uten dekning.',
    downloadingMessage: 'Navigatoren åpnes så snart fylket er lagret.',
    action: 'Last ned vegdata',
  },
  waiting: {
    title: 'Venter på GPS',
    message: 'Det går raskest under åpen himmel.',
  },
  unavailable: {
    title: 'Posisjon er slått av',
    message: 'Slå på posisjon i innstillingene på telefonen.',
  },
  approximate: {
    title: 'Nøyaktig posisjon er slått av',
  },
  offNetwork: {
    title: 'Utenfor vegnettet',
    message: 'til nærmeste veg',
    beyondRange: 'Over 1 km',
  },
  noData: {
    title: 'Ingen vegdata for dette området',
    message: 'Du er utenfor fylkene som er lagret på telefonen.',
  },
  unreadable: {
    title: 'Kan ikke lese vegdataene',
    message: 'Last dem ned på nytt for å få vegreferanser her.',
  },
  search: {
    placeholder: 'Veg, referanse eller objekt',
    recent: 'Siste søk',
    clearRecent: 'Slett søkehistorikken',
    storedOnly: 'Ingen forbindelse. Søker i det som er lagret på telefonen.',
    outOfRange:
      'm{{requestedMetre}} finnes ikke. Strekningen går fra m{{fromMetre}} til m{{toMetre}}.',
    project: 'Prosjekt',
    intro: {
      title: 'Hvor skal du?',
      message:
        'Skriv vegreferansen slik du hører den, for eksempel E6\u00a0141\u00a04200, eller søk etter en veg, en gate, et objekt eller et prosjekt.',
    },
    empty: {
      title: 'Ingen treff',
      message:
        'Sjekk stavemåten, eller prøv en vegreferanse som E6\u00a0S141\u00a0D1\u00a0m4200.',
      storedOnlyMessage:
        'Uten dekning søker du bare i fylkene som er lagret på telefonen. Sjekk stavemåten, eller prøv igjen når du har dekning.',
    },
  },
  route: {
    end: 'Avslutt ruten',
    destination: 'Mål: {{label}}',
    arrived: 'Du er framme',
    loading: 'Finner rute',
    rerouting: 'Finner ny rute',
    offRoute: 'Utenfor ruten',
    ferry: 'Ferje underveis',
    offline: 'Luftlinje. Ruten krever dekning.',
    failure: {
      unreachable: 'Luftlinje. Prøver serveren igjen.',
      noRoute: 'Ingen rute. Ingen veg eller ferje går dit.',
      originOffNetwork: 'Ingen rute. Du er for langt fra en veg.',
      destinationOffNetwork: 'Ingen rute. Målet er for langt fra en veg.',
    },
    direction: {
      north: '{{distance}} nord',
      northEast: '{{distance}} nordøst',
      east: '{{distance}} øst',
      southEast: '{{distance}} sørøst',
      south: '{{distance}} sør',
      southWest: '{{distance}} sørvest',
      west: '{{distance}} vest',
      northWest: '{{distance}} nordvest',
    },
  },
} satisfies typeof en;
