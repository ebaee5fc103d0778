export default {
  label: 'Map',
  ownPosition: 'Your position',
  pin: 'Selected position',
  scale: 'Scale: {{distance}}',
  credit: '© Statens vegvesen (NLOD), Kartverket',
};
