export default {
  copy: 'Copy',
  copied: 'Copied {{text}}',
  share: 'Share',
  recentre: 'Follow my position',
  camera: 'Take stamped photo',
  newRegistration: 'New registration',
  newRegistrationHere: 'New registration here',
  routeHere: 'Route here',
  selectedPoint: 'Selected point',
  distanceFromRoad: '{{distance}} from road',
  accuracy: '±{{distance}}',
  lowAccuracy: '±{{distance}} · low accuracy',
  stale: 'No GPS for {{duration}}',
  minutes: '{{minutes}} min',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  disabled: {
    title: 'Download a county first',
    message:
      'The Navigator reads road references from data on this phone, so it works without coverage.',
    downloadingMessage: 'The Navigator opens as soon as the county is stored.',
    action: 'Download road data',
  },
  waiting: {
    title: 'Waiting for GPS',
    message: 'It is quickest under open sky.',
  },
  unavailable: {
    title: 'Location services are off',
    message: 'Turn on location in the phone’s settings.',
  },
  approximate: {
    title: 'Precise location is off',
  },
  offNetwork: {
    title: 'Not on road network',
    message: 'to the nearest road',
    beyondRange: 'Over 1 km',
  },
  noData: {
    title: 'No road data for this area',
    message: 'You are outside the counties stored on this phone.',
  },
  unreadable: {
    title: 'The road data cannot be read',
    message: 'Download it again to get road references here.',
  },
  search: {
    placeholder: 'Road, reference or object',
    recent: 'Recent',
    clearRecent: 'Clear recent searches',
    storedOnly: 'No connection. Searching what is stored on this phone.',
    outOfRange:
      'There is no m{{requestedMetre}}. The range is m{{fromMetre}}–{{toMetre}}.',
    project: 'Project',
    intro: {
      title: 'Where to?',
      message:
        'Type a reference as you hear it, such as E6\u00a0141\u00a04200, or a road, a street, an object or a project.',
    },
    empty: {
      title: 'Nothing found',
      message:
        'Check the spelling, or try a reference such as E6\u00a0S141\u00a0D1\u00a0m4200.',
      storedOnlyMessage:
        'Without coverage, only the counties stored on this phone are searched. Check the spelling, or try again with coverage.',
    },
  },
  route: {
    end: 'End route',
    destination: 'Destination: {{label}}',
    arrived: 'You have arrived',
    loading: 'Finding a route',
    rerouting: 'Finding a new route',
    offRoute: 'Off the route',
    ferry: 'Includes a ferry',
    offline: 'Straight line. The route needs coverage.',
    failure: {
      unreachable: 'Straight line. Trying the server again.',
      noRoute: 'No route. No road or ferry leads there.',
      originOffNetwork: 'No route. You are too far from a road.',
      destinationOffNetwork: 'No route. It is too far from a road.',
    },
    direction: {
      north: '{{distance}} north',
      northEast: '{{distance}} north-east',
      east: '{{distance}} east',
      southEast: '{{distance}} south-east',
      south: '{{distance}} south',
      southWest: '{{distance}} south-west',
      west: '{{distance}} west',
      northWest: '{{distance}} north-west',
    },
  },
};
