import {launchImageLibrary} from 'react-native-image-picker';
import type {PickImages} from '../ImagePicker';

export const pickNativeImages: PickImages = async maxCount => {
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: maxCount,
    // Converts HEIC to JPEG, which Skia can decode.
    assetRepresentationMode: 'compatible',
  });
  if (errorCode) {
    throw new Error(`Image picker failed with ${errorCode}: ${errorMessage}`);
  }
  // The document picker of older Android versions ignores selectionLimit.
  return assets
    .slice(0, maxCount)
    .flatMap(({uri, fileSize = 0, width = 0, height = 0}) =>
      uri ? [{uri, sizeBytes: fileSize, width, height}] : [],
    );
};
