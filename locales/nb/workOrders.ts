import type en from '../en/workOrders';

export default {
  order: 'Arbeidsordre',
  statuses: {assigned: 'Tildelt', in_progress: 'Pågår', completed: 'Fullført'},
  partial: 'Delvis fullført',
  new: 'Ny',
  overdue: 'Over fristen',
  objectsAdded: 'Nye objekter',
  due: 'Frist {{date}}',
  dueToday: 'Frist i dag',
  dueTomorrow: 'Frist i morgen',
  noDueDate: 'Ingen frist',
  completedAt: 'Fullført {{time}}',
  progress_one: '{{done}} av {{total}} objekt utført',
  progress_other: '{{done}} av {{total}} objekter utført',
  shortProgress: '{{done}} av {{total}}',
  optionalComment: 'Kommentar (valgfritt)',
  list: {
    title: 'Arbeidsordrer',
    openCount_one: '{{count}} åpen ordre',
    openCount_other: '{{count}} åpne ordrer',
    emptyTitle: 'Ingen arbeidsordrer',
    emptyMessage:
      'Ordrer du får av driftslederen, vises her og kan utføres uten dekning.',
    emptyReadOnlyMessage: 'Ordrer som opprettes i portalen, vises her.',
    noMatchTitle: 'Ingen treff',
    noMatchMessage: 'Ingen ordrer har frist i denne perioden.',
    noOverdueMessage: 'Ingen ordrer er over fristen.',
    showAll: 'Vis alle ordrer',
  },
  missing: {
    title: 'Ordren finnes ikke på telefonen',
    message:
      'Den er tildelt en annen eller slettet. Arbeid som er registrert på den, er tatt vare på.',
  },
  detail: {
    task: 'Oppdrag',
    start: 'Start ordren',
    complete: 'Fullfør ordren',
    reopen: 'Åpne ordren igjen',
    reopenTitle: 'Åpne ordren igjen?',
    reopenMessage:
      'Ordren er fullført. Åpne den bare hvis det gjenstår arbeid.',
    reopenConfirm: 'Åpne igjen',
    track: 'Sporing',
    trackLabel: 'Sporing for denne ordren',
    conflict:
      'Ordren har fått flere objekter og pågår derfor fortsatt. Arbeidet ditt er tatt vare på.',
    missingObjects_one:
      '{{count}} objekt er ikke lastet ned ennå, eller er slettet.',
    missingObjects_other:
      '{{count}} objekter er ikke lastet ned ennå, eller er slettet.',
    findings: 'Funn',
    objects: 'Objekter',
    facts: 'Om ordren',
    assignee: 'Utføres av',
    author: 'Bestilt av',
    assignedAt: 'Tildelt',
    startedAt: 'Startet',
    completedAt: 'Fullført',
  },
  item: {
    markDone: 'Meld utført',
    markDoneAndComplete: 'Meld utført og fullfør',
    done: 'Utført',
    showObject: 'Egenskaper og historikk',
    undo: 'Angre',
    undoTitle: 'Angre «utført» på {{name}}?',
    undoMessage:
      'Registreringen slettes med kommentar og bilder, og objektet står igjen som ikke utført.',
    undoReopens: 'Ordren åpnes igjen.',
    undoConfirm: 'Angre og slett',
  },
  entry: {
    title: 'Utført arbeid',
    lastObject: 'Dette er det siste objektet, så ordren blir fullført.',
    orderChanged:
      'Objektet er ikke lenger med i en ordre du har. Arbeidet lagres likevel i historikken.',
  },
  completion: {
    title: 'Fullføre ordren?',
    message:
      'Driftslederen ser den som fullført når telefonen har synkronisert.',
    partialTitle_one: '{{count}} objekt er ikke utført',
    partialTitle_other: '{{count}} objekter er ikke utført',
    partialMessage:
      'Du kan likevel fullføre ordren. Fortell driftslederen hva som gjenstår, og hvorfor.',
    withdrawnTitle: 'Du har ikke lenger denne ordren',
    commentRequired: 'Skriv hvorfor ikke alt er utført.',
    confirmPartial: 'Fullfør delvis',
  },
  finding: {
    ordered: 'Arbeid er bestilt, ikke utbedret ennå',
    resolved: 'Utbedret {{time}}',
  },
} satisfies typeof en;
