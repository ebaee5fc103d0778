import en from '../en/map';

export default {
  label: 'Kart',
  ownPosition: 'Din posisjon',
  pin: 'Valgt posisjon',
  cluster: '{{markerCount}} markører. Zoom inn',
  scale: 'Målestokk: {{distance}}',
  expand: 'Forstørr kartet',
  collapse: 'Vis detaljene',
  credit: '© Statens vegvesen (NLOD), Kartverket',
} satisfies typeof en;
