import type en from '../en/photos';

export default {
  count_one: '{{count}} bilde',
  count_other: '{{count}} bilder',
  countOverLimit: '{{limit}}+ bilder',
  numbered: 'Bilde {{number}} av {{total}}',
  fromGallery: 'Fra galleriet, uten stempel',
  stamp: {noReference: 'Ingen vegreferanse', noPosition: 'Ingen GPS-posisjon'},
  camera: {
    title: 'Kamera med stempel',
    shutter: 'Ta bilde',
    torchOn: 'Slå på lykten',
    torchOff: 'Slå av lykten',
    allow: 'Tillat kamera',
    denied: {
      title: 'Vegmeter får ikke bruke kameraet',
      message:
        'Gi tilgang til kameraet for å ta stemplede bilder. Du kan fortsatt velge et bilde fra galleriet, uten stempel.',
    },
    failed: {
      title: 'Kameraet startet ikke',
      message:
        'Lukk andre apper som bruker kameraet og prøv igjen, eller velg et bilde fra galleriet, uten stempel.',
    },
  },
  review: {
    title: 'Sjekk bildet',
    retake: 'Ta på nytt',
    use: 'Bruk bildet',
    addToExisting: 'Legg i registrering',
    keepInProject: 'Lagre i prosjekt',
    kept: 'Bildet er lagret i {{name}}',
    keptWithoutProject: 'Bildet er lagret under Prosjekter',
    discardTitle: 'Forkaste bildet?',
    discardMessage: 'Det er ikke lagret i en registrering eller et prosjekt.',
    discard: 'Forkast bildet',
  },
  attach: {
    title: 'Legg i registrering',
    hint: 'Dine nærmeste og nyeste registreringer',
    empty: 'Du har ingen registreringer med plass til flere bilder.',
    added: 'Bildet er lagt til i registreringen',
  },
  field: {
    title: 'Bilder · {{count}} av {{max}}',
    take: 'Ta stemplet bilde',
    gallery: 'Velg fra galleriet',
    galleryHint: 'Uten tilgang til kameraet får bildene ikke stempel.',
    remove: 'Fjern bilde {{number}}',
    removeTitle: 'Fjerne bildet?',
    removeMessage: 'Vegmeter har ingen annen kopi av det.',
    removeConfirm: 'Fjern bildet',
  },
  viewer: {
    offline: 'Bildet hentes i full størrelse når du får dekning.',
    failed: 'Bildet kunne ikke hentes. Sjekk dekning og ledig plass.',
    delete: 'Slett bildet',
    deleteTitle: 'Slette bildet?',
    deleteMessage: 'Det slettes for alle. Dette kan ikke angres.',
    deleted: 'Bildet er slettet',
  },
  errors: {
    tooLarge: {
      title: 'Bildet er for stort',
      message:
        'Et bilde kan være på høyst {{megabytes}} MB og {{megapixels}} megapiksler.',
    },
    tooMany: {
      title: 'For mange bilder',
      message: 'En registrering kan ha høyst {{maxCount}} bilder.',
    },
    unreadable: {
      title: 'Bildet kunne ikke leses',
      message:
        'Filen er skadet, eller den er ikke et JPEG-, PNG- eller WebP-bilde.',
    },
  },
} satisfies typeof en;
