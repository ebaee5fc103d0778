import type {PickedImage, PickImages} from '../../device/ImagePicker';
import type {FakeFileSystem} from './FakeFileSystem';

export interface GalleryImage {
  base64: string;
  width: number;
  height: number;
  /** Overrides the size of `base64`, to simulate an oversized file. */
  sizeBytes?: number;
}

export class FakeImagePicker {
  private selection: GalleryImage[] = [];

  constructor(private readonly fileSystem: FakeFileSystem) {}

  /** Sets the result of the next `pickImages`; without it, the user cancels. */
  selectImages(images: GalleryImage[]): void {
    this.selection = images;
  }

  pickImages: PickImages = async maxCount => {
    const images = this.selection.slice(0, maxCount);
    this.selection = [];
    return images.map(image => this.copyImage(image));
  };

  private copyImage({base64, ...metadata}: GalleryImage): PickedImage {
    return {
      uri: this.fileSystem.addTemporaryFile(base64),
      sizeBytes: atob(base64).length,
      ...metadata,
    };
  }
}
