import {useState} from 'react';
import type {RegistrationDraft} from '../../models/registrationDraft';
import {
  createPhotoDraft,
  discardDraft,
} from '../../redux/actions/registrationActions';
import {useAppDispatch} from '../../redux/hooks';
import type {Capture} from '../../services/photos/PhotoCapture';
import {cameraResults} from '../common/screenResults';

interface Review extends Capture {
  /** Undefined when the photo is in the draft of the form that opened the camera. */
  draft?: RegistrationDraft;
}

interface PhotoReviewState {
  review: Review | null;
  startReview(capture: Capture): Promise<void>;
  /** Takes the photo out of its draft. A photo that has a row by then is kept. */
  releasePhoto(review: Review): void;
  endReview(): void;
}

/** Keeps the photo in review in a stored draft, so that a killed process does not lose it. */
export function usePhotoReview(
  requestId: string | undefined,
): PhotoReviewState {
  const dispatch = useAppDispatch();
  const [review, setReview] = useState<Review | null>(null);

  return {
    review,
    async startReview(capture) {
      if (requestId) {
        const result = {photo: capture.photo, isDiscarded: false};
        cameraResults.emit({requestId, result});
        setReview(capture);
      } else {
        const draft = await dispatch(createPhotoDraft(capture));
        setReview(draft && {...capture, draft});
      }
    },
    releasePhoto({photo, draft}) {
      if (requestId) {
        cameraResults.emit({requestId, result: {photo, isDiscarded: true}});
      } else if (draft) {
        dispatch(discardDraft(draft));
      }
    },
    endReview: () => setReview(null),
  };
}
