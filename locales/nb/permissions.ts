import type en from '../en/permissions';

export default {
  title: 'Tillatelser',
  subtitle: 'Hva Vegmeter får bruke',
  allowed: 'Tillatt',
  allow: 'Tillat',
  openSettings: 'Åpne innstillinger',
  summary: '{{grantedCount}} av {{totalCount}} tillatt',
  gate: {
    title: 'Vegmeter trenger posisjonen\u00a0din',
    message:
      'Posisjonen brukes til å finne vegreferansen. Du spores bare fra du trykker Start til du trykker Stopp.',
    blockedMessage:
      'Posisjon er slått av for Vegmeter, så appen finner ikke vegreferansen. Tillat posisjon i telefonens innstillinger.',
    allow: 'Tillat posisjon',
  },
  location: {
    title: 'Posisjon',
    description:
      'Finner vegreferansen. Navigator, Registrer og Sporing trenger den.',
  },
  preciseLocation: {
    title: 'Nøyaktig posisjon',
    description: 'Omtrentlig posisjon er for grov til å gi veg og meter.',
  },
  backgroundLocation: {
    title: 'Posisjon i bakgrunnen',
    description:
      'Lar sporingen fortsette når skjermen er av eller en annen app er åpen.',
  },
  camera: {
    title: 'Kamera',
    description:
      'Tar bilder med stempel. Uten kamera kan du bare velge ustemplede bilder fra galleriet.',
  },
} satisfies typeof en;
