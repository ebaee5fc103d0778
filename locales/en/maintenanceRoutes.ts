export default {
  description: 'Route · {{activity}} · {{distance}}',
  otherActivity: 'Only “{{activity}}” counts towards this route.',
  percent: '{{percent}}%',
  progress: '{{percent}}% · {{distance}} left',
  covered: 'Route covered',
  nothingMissed: 'This track covers the whole route.',
  missed_one: '{{percent}}% of the route is covered. One stretch is missed:',
  missed_other:
    '{{percent}}% of the route is covered. {{count}} stretches are missed:',
  showAll: 'Show all {{total}}',
  withMetres: 'Not driven with the metres',
  againstMetres: 'Not driven against the metres',
};
