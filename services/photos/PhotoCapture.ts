import type {SkTypeface} from '@shopify/react-native-skia';
import type {CameraHandle} from '../../device/CameraView';
import type {PickedImage} from '../../device/ImagePicker';
import {getPhotoStamp} from '../../locales/registrationTexts';
import {
  type CapturedPhoto,
  ENCODING_BY_QUALITY,
  exceedsPhotoLimits,
  type ImageSize,
} from '../../models/photo';
import {formatStampText, type PhotoStamp} from '../../models/photoStamp';
import {
  getFreshLocation,
  type RecordLocation,
} from '../../models/recordLocation';
import type {UserContext} from '../contexts';
import {PhotoError} from './PhotoError';
import type {PhotoFiles} from './PhotoFiles';
import {renderPhoto} from './renderPhoto';

const STAMP_FONT_FILE = 'Figtree-Bold.ttf';

export interface Capture {
  photo: CapturedPhoto;
  /** The position at the shutter; null without a fresh fix. */
  location: RecordLocation | null;
}

interface GalleryImport {
  photos: CapturedPhoto[];
  /** One error per selected image that was left out. */
  errors: unknown[];
}

/** Turns camera and gallery images into photo files. It writes no rows. */
export class PhotoCapture {
  private typeface: SkTypeface | null = null;

  constructor(
    private readonly context: UserContext,
    private readonly files: PhotoFiles,
  ) {}

  async takeStampedPhoto(camera: CameraHandle): Promise<Capture> {
    const {device, roads, translator} = this.context;
    // Read before the first await: the vehicle moves while the camera works.
    const takenAt = device.clock.now();
    const location = getFreshLocation(roads.position.getState());
    const stamp = getPhotoStamp(translator, location, takenAt);

    const uri = await camera.takePhoto();
    try {
      const photo = {
        ...(await this.storeImage(uri, stamp)),
        stampText: formatStampText(stamp),
        takenAt,
        lat: location?.lat ?? null,
        lon: location?.lon ?? null,
      };
      return {photo, location};
    } finally {
      await device.fileSystem.removeUri(uri);
    }
  }

  /** Gallery photos get no stamp, because their time and position are unknown. */
  async importFromGallery(maxCount: number): Promise<GalleryImport> {
    const {device} = this.context;
    const result: GalleryImport = {photos: [], errors: []};
    for (const image of await device.pickImages(maxCount)) {
      try {
        result.photos.push(await this.importImage(image));
      } catch (error) {
        result.errors.push(error);
      }
      await device.fileSystem.removeUri(image.uri);
    }
    return result;
  }

  private async importImage(image: PickedImage): Promise<CapturedPhoto> {
    if (exceedsPhotoLimits(image)) {
      throw new PhotoError('tooLarge');
    }
    return {
      ...(await this.storeImage(image.uri)),
      stampText: '',
      takenAt: this.context.device.clock.now(),
      lat: null,
      lon: null,
    };
  }

  private async storeImage(
    uri: string,
    stamp?: PhotoStamp,
  ): Promise<ImageSize & {id: string}> {
    const {fileSystem, graphics, system} = this.context.device;
    const {size, contents} = renderPhoto(
      await graphics.loadSkia(),
      await fileSystem.readUriAsBase64(uri),
      ENCODING_BY_QUALITY[this.context.settings.values.get().photoQuality],
      stamp && {stamp, typeface: await this.loadTypeface()},
    );
    const id = system.createUuid();
    await this.files.writePhoto(id, contents);
    return {id, ...size};
  }

  private async loadTypeface(): Promise<SkTypeface> {
    const {graphics} = this.context.device;
    const skia = await graphics.loadSkia();
    this.typeface ??= skia.Typeface.MakeFreeTypeFaceFromData(
      skia.Data.fromBase64(await graphics.readFontAsBase64(STAMP_FONT_FILE)),
    );
    if (!this.typeface) {
      throw new Error(`Cannot decode the font ${STAMP_FONT_FILE}`);
    }
    return this.typeface;
  }
}
