import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {type RefCallBack, useController, useForm} from 'react-hook-form';
import type {RecordLocation} from '../../models/recordLocation';
import {
  type RegistrationDraft,
  registrationDraftSchema,
  type ValidRegistrationDraft,
} from '../../models/registrationDraft';
import {findSuggestedProjectId} from '../../redux/actions/projectActions';
import {saveDraft} from '../../redux/actions/registrationActions';
import {useAppDispatch} from '../../redux/hooks';
import type {OpenedDraft} from '../../services/registrations/DraftService';
import {useEarlyFix} from './useEarlyFix';

export interface DraftForm {
  draft: RegistrationDraft;
  /** `untouched` has nothing to lose; `failed` has changes that are not stored. */
  status: 'untouched' | 'saved' | 'failed';
  /** The form has no position yet, and takes the next fix. */
  isLocating: boolean;
  isSubmitting: boolean;
  hasLocationError: boolean;
  /** Lets a failed submit focus the comment. */
  commentRef: RefCallBack;
  updateDraft(changes: Partial<RegistrationDraft>): void;
  setLocation(location: RecordLocation): Promise<void>;
  submitForm(
    onValid: (draft: ValidRegistrationDraft) => Promise<void>,
  ): Promise<void>;
}

/** A registration's form values. Each change is stored, so a killed process loses none. */
export function useDraftForm({
  draft: initialDraft,
  isRestored,
}: OpenedDraft): DraftForm {
  const dispatch = useAppDispatch();
  const {control, formState, getValues, handleSubmit, setValues, watch} =
    useForm({
      resolver: zodResolver(registrationDraftSchema),
      defaultValues: initialDraft,
    });
  const draft = watch();
  const {isSubmitting, errors} = formState;
  const [status, setStatus] = useState<DraftForm['status']>(
    isRestored || initialDraft.addedPhotos.length > 0 ? 'saved' : 'untouched',
  );

  const storeDraft = async () => {
    const isStored = await dispatch(saveDraft(getValues()));
    setStatus(isStored ? 'saved' : 'failed');
  };
  const updateDraft = (changes: Partial<RegistrationDraft>) => {
    setValues(changes);
    // A draft that is stored during the submit would outlive its registration's save.
    if (!isSubmitting) {
      storeDraft();
    }
  };
  const buildLocationChanges = async (location: RecordLocation) => {
    const projectId = await dispatch(findSuggestedProjectId(location));
    return getValues('isProjectChosen') ? {location} : {location, projectId};
  };
  // The vehicle can have moved since a restored draft or its photo was made.
  const wasStartedEarlier =
    isRestored || initialDraft.addedPhotos.some(photo => photo.stampText);
  const isLocating = useEarlyFix(
    !wasStartedEarlier && !draft.location,
    async location => {
      // A value that the form fills in by itself does not start a stored draft.
      const applyChanges = status === 'untouched' ? setValues : updateDraft;
      applyChanges(await buildLocationChanges(location));
    },
  );

  return {
    draft,
    status,
    isLocating,
    isSubmitting,
    hasLocationError: !!errors.location && !draft.location,
    commentRef: useController({control, name: 'comment'}).field.ref,
    updateDraft,
    setLocation: async location =>
      updateDraft(await buildLocationChanges(location)),
    submitForm: onValid => handleSubmit(onValid)(),
  };
}
