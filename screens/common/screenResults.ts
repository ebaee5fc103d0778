import {useEffect, useEffectEvent, useId} from 'react';
import type {CapturedPhoto} from '../../models/photo';
import type {RecordLocation} from '../../models/recordLocation';
import {EventEmitter} from '../../utils/EventEmitter';

// Route parameters must be serialisable, so they carry an id and not a callback.
type ResultEmitter<Result> = EventEmitter<{requestId: string; result: Result}>;

/** A photo is sent at the shutter, and again if the user discards it. */
export const cameraResults: ResultEmitter<{
  photo: CapturedPhoto;
  isDiscarded: boolean;
}> = new EventEmitter();
export const locationResults: ResultEmitter<RecordLocation> =
  new EventEmitter();

/** Returns the `requestId` to open a screen with; its result goes to `onResult`. */
export function useScreenResult<Result>(
  results: ResultEmitter<Result>,
  onResult: (result: Result) => void,
): string {
  const requestId = useId();
  const handleResult = useEffectEvent(onResult);
  useEffect(
    () =>
      results.subscribe(
        event => event.requestId === requestId && handleResult(event.result),
      ),
    [requestId, results],
  );
  return requestId;
}
