import type en from '../en/auth';

export default {
  tagline: 'Finn meteren. Dokumenter jobben.',
  email: 'E-post',
  password: 'Passord',
  showPassword: 'Vis passord',
  hidePassword: 'Skjul passord',
  signIn: 'Logg inn',
  forgotPassword: 'Glemt passord?',
  errors: {
    emailInvalid: 'Skriv inn e-postadressen din',
    passwordMissing: 'Skriv inn passordet ditt',
    credentials: 'Feil e-post eller passord',
    throttled: 'For mange forsøk. Vent noen minutter og prøv igjen.',
    network: 'Ingen forbindelse',
    storage:
      'Kunne ikke åpne arbeidet ditt på denne telefonen. Ingenting er slettet. Frigjør plass, eller bruk en annen telefon.',
    unknown: 'Kunne ikke logge inn. Prøv igjen om litt.',
  },
  signInAgain: {
    title: 'Logg inn på nytt',
    subtitle: 'Arbeidet ditt er trygt på telefonen',
    message:
      'Passordet ditt er endret, eller telefonen er logget ut. Opplastingen fortsetter så snart du logger inn.',
    banner: 'Logg inn på nytt for å synkronisere',
  },
  signOut: {
    action: 'Logg ut',
    title: 'Logge ut?',
    message:
      'Pågående sporing stoppes, og arbeidet ditt lastes opp først. Du trenger dekning for å logge inn igjen.',
    uploadingTitle: 'Laster opp arbeidet ditt',
    pendingTitle_one: '{{count}} oppføring er ikke lastet opp',
    pendingTitle_other: '{{count}} oppføringer er ikke lastet opp',
    pendingMessage:
      'Det som gjenstår, blir liggende på telefonen og lastes opp neste gang du logger inn her.',
    unreadableTitle: 'Kunne ikke laste opp arbeidet',
    unreadableMessage:
      'Det du har lagret, blir liggende på telefonen. Pågående sporing avsluttes ved siste lagrede punkt.',
    confirmPending: 'Logg ut likevel',
  },
  roles: {
    field_worker: 'Fagarbeider',
    supervisor: 'Driftsleder',
    client: 'Byggherre',
    licence_admin: 'Lisensadministrator',
  },
  licence: {
    title: 'Lisens',
    status: 'Status',
    active: 'Aktiv',
    validUntil: 'Gyldig til',
    noEndDate: 'Ingen sluttdato',
    lastChecked: 'Sist kontrollert',
    reason: 'Årsak: {{reason}}',
    checkAgain: 'Kontroller på nytt',
    unchanged: 'Kontrollert. Lisensen er fortsatt ikke gyldig.',
    signedInAs: 'Logget inn som {{email}}',
    administratorMessage:
      'Som lisensadministrator bruker du nettportalen. Logg ut for å bruke appen med en annen konto.',
    warning: {
      checkRequired: 'Koble til nett før {{time}} for å kontrollere lisensen',
      expired: 'Lisensen utløper {{time}}',
    },
    blocked: {
      missing: {
        title: 'Ingen lisens',
        message:
          'Kontoen har ingen lisens. Be lisensadministratoren om en, og kontroller på nytt.',
      },
      expired: {
        title: 'Lisensen er utløpt',
        message: 'Be lisensadministratoren fornye den, og kontroller på nytt.',
      },
      revoked: {
        title: 'Lisensen er trukket tilbake',
        message:
          'Kontakt lisensadministratoren hvis du fortsatt trenger appen.',
      },
      checkRequired: {
        title: 'Lisensen må kontrolleres',
        message:
          'Appen må være på nett minst én gang i uka. Finn dekning og kontroller på nytt.',
      },
    },
  },
} satisfies typeof en;
