export default {
  label: 'Map',
  ownPosition: 'Your position',
  pin: 'Selected position',
  cluster: '{{markerCount}} markers. Zoom in',
  scale: 'Scale: {{distance}}',
  credit: '© Statens vegvesen (NLOD), Kartverket',
};
