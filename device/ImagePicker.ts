/** A temporary copy: scaled down, or as it was if the picker cannot scale it. */
export interface PickedImage {
  uri: string;
  sizeBytes: number;
  width: number;
  height: number;
}

/** Opens the gallery; resolves to an empty list when the user cancels. */
export type PickImages = (maxCount: number) => Promise<PickedImage[]>;
