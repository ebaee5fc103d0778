import en from '../en/projects';

export default {
  title: 'Prosjekter',
  subtitle: 'Samle registreringer etter område',
  project: 'Prosjekt',
  none: 'Uten prosjekt',
  all: 'Alle prosjekter',
  search: 'Søk i prosjekter',
  radius: 'Radius {{distance}}',
  distanceAway: '{{distance}} unna',
  distanceToCenter: '{{distance}} fra midtpunktet',
  inside: 'Du er her',
  new: 'Nytt prosjekt',
  saved: 'Prosjektet er lagret',
  deleted: 'Prosjektet er slettet',
  empty: {
    title: 'Ingen prosjekter ennå',
    message:
      'Et prosjekt er en sirkel i kartet. Registreringer som gjøres innenfor den, samles i prosjektet.',
    readOnlyMessage: 'Prosjekter du har tilgang til, vises her.',
  },
  noMatch: {
    title: 'Ingen treff',
    message: 'Prøv en annen del av navnet.',
  },
  missing: {
    title: 'Prosjektet finnes ikke lenger',
    message: 'Det er slettet, eller du har ikke lenger tilgang til det.',
  },
  form: {
    editTitle: 'Rediger prosjekt',
    name: 'Navn',
    nameError: 'Skriv et navn på 1 til {{max}} tegn.',
    radius: 'Radius i meter',
    radiusError: 'Skriv et helt tall fra {{min}} til {{max}}.',
    centerHint: 'Trykk i kartet eller dra nålen for å sette midtpunktet.',
    centerError: 'Sett midtpunktet: trykk i kartet eller bruk posisjonen din.',
    save: 'Lagre prosjekt',
  },
  detail: {
    emptyMessage: 'Nye registreringer innenfor sirkelen vises her.',
    delete: 'Slett prosjektet',
    deleteTitle: 'Slette prosjektet?',
    deleteMessage:
      '«{{name}}» slettes for alle. Registreringene og bildene beholdes.',
  },
  photos: {
    title: 'Bildeliste',
    withoutProject: 'Bilder uten prosjekt',
    emptyTitle: 'Ingen bilder her',
    emptyMessage:
      'Her vises bilder som er lagret i prosjektet uten en registrering.',
  },
} satisfies typeof en;
