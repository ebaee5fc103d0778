import type en from '../en/maintenanceRoutes';

export default {
  description: 'Rode · {{activity}} · {{distance}}',
  otherActivity: 'Bare «{{activity}}» teller på denne roden.',
  percent: '{{percent}} %',
  progress: '{{percent}} % · {{distance}} igjen',
  covered: 'Roden er dekket',
  nothingMissed: 'Dette sporet dekker hele roden.',
  missed_one: '{{percent}} % av roden er dekket. Én strekning mangler:',
  missed_other:
    '{{percent}} % av roden er dekket. {{count}} strekninger mangler:',
  showAll: 'Vis alle {{total}}',
  withMetres: 'Ikke kjørt med metreringen',
  againstMetres: 'Ikke kjørt mot metreringen',
} satisfies typeof en;
