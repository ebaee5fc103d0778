export default {
  title: 'Projects',
  subtitle: 'Group registrations by area',
  project: 'Project',
  none: 'No project',
  all: 'All projects',
  search: 'Search projects',
  radius: 'Radius {{distance}}',
  distanceAway: '{{distance}} away',
  distanceToCenter: '{{distance}} from its centre',
  inside: 'You are here',
  new: 'New project',
  saved: 'Project saved',
  deleted: 'Project deleted',
  empty: {
    title: 'No projects yet',
    message:
      'A project is a circle on the map. Registrations made inside it are grouped together.',
    readOnlyMessage: 'Projects that you have access to appear here.',
  },
  noMatch: {
    title: 'No matching projects',
    message: 'Try another part of the name.',
  },
  missing: {
    title: 'The project is no longer here',
    message: 'It was deleted, or you no longer have access to it.',
  },
  form: {
    editTitle: 'Edit project',
    name: 'Name',
    nameError: 'Enter a name of 1 to {{max}} characters.',
    radius: 'Radius in metres',
    radiusError: 'Enter a whole number from {{min}} to {{max}}.',
    centerHint: 'Tap the map or drag the pin to set the centre.',
    centerError: 'Set the centre: tap the map or use your position.',
    save: 'Save project',
  },
  detail: {
    emptyMessage: 'New ones that are made inside the circle appear here.',
    delete: 'Delete project',
    deleteTitle: 'Delete the project?',
    deleteMessage:
      '“{{name}}” is deleted for everyone. Its registrations and photos are kept.',
  },
  photos: {
    title: 'Photo list',
    withoutProject: 'Photos without a project',
    emptyTitle: 'No photos here',
    emptyMessage:
      'Photos that are kept in the project without a registration appear here.',
  },
};
