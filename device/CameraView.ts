import type {Ref} from 'react';

export interface CameraHandle {
  /** Resolves to the URI of a temporary JPEG file. */
  takePhoto(): Promise<string>;
}

/** A live preview that fills its parent. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  onReady(capabilities: {hasTorch: boolean}): void;
  onError(): void;
}
