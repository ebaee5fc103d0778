import en from '../en/registrations';

export default {
  registration: 'Registrering',
  new: 'Ny registrering',
  saved: 'Registreringen er lagret',
  deleted: 'Registreringen er slettet',
  count_one: '{{count}} registrering',
  count_other: '{{count}} registreringer',
  countOverLimit: '{{limit}}+ registreringer',
  types: {
    condition: 'Tilstand',
    damage: 'Skade',
    deviation: 'Avvik',
    work_performed: 'Utført arbeid',
  },
  shortTypes: {
    condition: 'Tilstand',
    damage: 'Skade',
    deviation: 'Avvik',
    work_performed: 'Arbeid',
  },
  list: {
    new: 'Ny',
    allTypes: 'Alle typer',
    emptyTitle: 'Ingen registreringer ennå',
    emptyMessage:
      'Registrer tilstand, skader, avvik og utført arbeid, med bilder og vegreferanse. Det virker uten dekning.',
    emptyReadOnlyMessage:
      'Registreringer fra felt vises her når de er synkronisert.',
    createFirst: 'Opprett den første',
    noMatchTitle: 'Ingen treff',
    noMatchMessage:
      'Prøv et annet prosjekt, en annen type eller en annen dato.',
    clearFilters: 'Nullstill filtrene',
  },
  draft: {
    title: 'Påbegynt registrering',
    editTitle: 'Ulagrede endringer',
    saved: 'Utkastet er lagret',
    failed: 'Utkastet kunne ikke lagres',
    leaveTitle: 'Beholde utkastet?',
    leaveMessage:
      'Utkastet blir liggende øverst under Registrer. Det sendes ikke før du lagrer det.',
    keep: 'Behold utkastet',
    discard: 'Forkast',
  },
  form: {
    editTitle: 'Rediger registrering',
    type: 'Type',
    category: 'Kategori',
    noCategory: 'Uten kategori',
    comment: 'Kommentar',
    commentLength: '{{length}} av {{max}} tegn',
    commentError:
      'En kommentar kan ha høyst {{max}} tegn. Denne har {{length}}.',
    save: 'Lagre registrering',
    nearby_one: '{{count}} registrering innenfor {{distance}}',
    nearby_other: '{{count}} registreringer innenfor {{distance}}',
    showAllNearby: 'Vis alle {{count}}',
  },
  location: {
    title: 'Posisjon',
    subtitle: 'Dra nålen eller trykk i kartet',
    adjust: 'Juster',
    adjustLabel: 'Juster posisjonen',
    accuracy: 'GPS ±{{distance}}',
    lowAccuracy: 'Lav nøyaktighet ±{{distance}}',
    manual: 'Satt manuelt',
    locatingTitle: 'Henter posisjon …',
    locatingMessage: 'Du kan fylle ut resten imens.',
    unsetTitle: 'Posisjonen er ikke satt',
    missingTitle: 'Finner ikke posisjonen',
    missingMessage: 'Skriv inn vegreferansen, eller velg stedet i kartet.',
    missingError: 'Angi posisjonen før du lagrer.',
    typeReference: 'Skriv referanse',
    placePin: 'Velg i kartet',
    useOwn: 'Bruk min posisjon',
    confirm: 'Bruk denne posisjonen',
    searchPlaceholder: 'Vegreferanse',
    searchHint:
      'Skriv veg, strekning og meter i et nedlastet fylke, for eksempel EV6 S141D1 m4200.',
  },
  detail: {
    author: 'Registrert av',
    coordinates: 'Koordinater',
    delete: 'Slett registreringen',
    deleteTitle: 'Slette registreringen?',
    deleteMessage:
      'Den slettes for alle, sammen med bildene. Dette kan ikke angres.',
  },
  followUp: {ordered: 'Arbeid bestilt', resolved: 'Utbedret'},
  missing: {
    title: 'Registreringen finnes ikke lenger',
    message: 'Den er slettet, eller du har ikke lenger tilgang til den.',
  },
} satisfies typeof en;
