export default {
  count_one: '{{count}} photo',
  count_other: '{{count}} photos',
  countOverLimit: '{{limit}}+ photos',
  numbered: 'Photo {{number}} of {{total}}',
  fromGallery: 'From the gallery, without a stamp',
  stamp: {noReference: 'No road reference', noPosition: 'No GPS position'},
  camera: {
    title: 'Stamped Camera',
    shutter: 'Take photo',
    torchOn: 'Turn the torch on',
    torchOff: 'Turn the torch off',
    allow: 'Allow camera',
    denied: {
      title: 'Vegmeter cannot use the camera',
      message:
        'Allow the camera to take stamped photos. You can still choose a photo from the gallery, without a stamp.',
    },
    failed: {
      title: 'The camera did not start',
      message:
        'Close other apps that use the camera and try again, or choose a photo from the gallery, without a stamp.',
    },
  },
  review: {
    title: 'Check the photo',
    retake: 'Retake',
    use: 'Use photo',
    addToExisting: 'Add to existing',
    keepInProject: 'Keep in project',
    kept: 'Photo kept in {{name}}',
    keptWithoutProject: 'Photo kept under Projects',
    discardTitle: 'Discard the photo?',
    discardMessage: 'It is not saved in a registration or a project.',
    discard: 'Discard photo',
  },
  attach: {
    title: 'Add to registration',
    hint: 'Your nearby and latest registrations',
    empty: 'You have no registrations with room for another photo.',
    added: 'Photo added to the registration',
  },
  field: {
    title: 'Photos · {{count}} of {{max}}',
    take: 'Take stamped photo',
    gallery: 'Choose from gallery',
    galleryHint: 'The camera is not allowed, so photos get no stamp.',
    remove: 'Remove photo {{number}}',
    removeTitle: 'Remove the photo?',
    removeMessage: 'Vegmeter keeps no other copy of it.',
    removeConfirm: 'Remove photo',
  },
  viewer: {
    offline: 'The full photo is fetched when you have coverage.',
    failed: 'The photo could not be fetched. Check coverage and free space.',
    delete: 'Delete photo',
    deleteTitle: 'Delete the photo?',
    deleteMessage: 'It is deleted for everyone. This cannot be undone.',
    deleted: 'Photo deleted',
  },
  errors: {
    tooLarge: {
      title: 'The photo is too large',
      message:
        'A photo can be at most {{megabytes}} MB and {{megapixels}} megapixels.',
    },
    tooMany: {
      title: 'Too many photos',
      message: 'A registration can have at most {{maxCount}} photos.',
    },
    unreadable: {
      title: 'The photo could not be read',
      message: 'The file is damaged, or it is not a JPEG, PNG or WebP image.',
    },
  },
};
