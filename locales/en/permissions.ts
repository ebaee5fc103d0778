export default {
  title: 'Permissions',
  subtitle: 'What Vegmeter may use on this phone',
  allowed: 'Allowed',
  allow: 'Allow',
  openSettings: 'Open settings',
  summary: '{{grantedCount}} of {{totalCount}} allowed',
  gate: {
    title: 'Vegmeter needs your location',
    message:
      'Your position gives the road reference for the Navigator, registrations and tracks. A track is recorded only between Start and Stop.',
    blockedMessage:
      'Location is turned off for Vegmeter, so it cannot find the road reference. Allow location in the phone’s settings.',
    allow: 'Allow location',
  },
  location: {
    title: 'Location',
    description:
      'Finds the road reference. The Navigator, Register and Tracking need it.',
  },
  preciseLocation: {
    title: 'Precise location',
    description:
      'An approximate location is too coarse to give the road and the metre.',
  },
  backgroundLocation: {
    title: 'Location in the background',
    description:
      'Keeps a track recording while the screen is off or another app is open.',
  },
  camera: {
    title: 'Camera',
    description:
      'Takes stamped photos. Without it you can only pick unstamped photos from the gallery.',
  },
};
