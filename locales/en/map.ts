export default {
  label: 'Map',
  ownPosition: 'Your position',
  pin: 'Selected position',
  cluster: '{{markerCount}} markers. Zoom in',
  scale: 'Scale: {{distance}}',
  expand: 'Enlarge the map',
  collapse: 'Show the details',
  credit: '© Statens vegvesen (NLOD), Kartverket',
};
