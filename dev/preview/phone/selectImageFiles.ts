import type {GalleryImage} from '../../standIns/FakeImagePicker';
import {readBlobAsBase64} from '../readBlobAsBase64';

async function readImage(file: File): Promise<GalleryImage> {
  const {width, height} = await createImageBitmap(file);
  return {base64: await readBlobAsBase64(file), width, height};
}

/** The browser's file dialog stands in for the phone's gallery. */
export async function selectImageFiles(): Promise<GalleryImage[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: true,
  });
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  return Promise.all([...(input.files ?? [])].map(readImage));
}
