export interface PickedImage {
  /** URI of a temporary copy. */
  uri: string;
  sizeBytes: number;
  width: number;
  height: number;
}

/** Opens the gallery; resolves to an empty list when the user cancels. */
export type PickImages = (maxCount: number) => Promise<PickedImage[]>;
