import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useEffectEvent, useState} from 'react';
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

export interface ChangeOptions {
  /** A value that the form filled in by itself does not start a stored draft. */
  isAutomatic?: boolean;
}

export interface DraftForm {
  draft: RegistrationDraft;
  /** `untouched` has nothing to lose; `failed` has changes that are not stored. */
  status: 'untouched' | 'saved' | 'failed';
  isRestored: boolean;
  isSubmitting: boolean;
  hasLocationError: boolean;
  /** Lets a failed submit focus the comment. */
  commentRef: RefCallBack;
  updateDraft(changes: Partial<RegistrationDraft>): void;
  setLocation(location: RecordLocation, options?: ChangeOptions): Promise<void>;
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
    isRestored ? 'saved' : 'untouched',
  );

  const storeDraft = async () => {
    const isStored = await dispatch(saveDraft(getValues()));
    setStatus(isStored ? 'saved' : 'failed');
  };
  const updateDraft = (
    changes: Partial<RegistrationDraft>,
    {isAutomatic}: ChangeOptions = {},
  ) => {
    setValues(changes);
    // A draft that is stored during the submit would outlive its registration's save.
    if (!isSubmitting && !(isAutomatic && status === 'untouched')) {
      storeDraft();
    }
  };
  const storeInitialPhoto = useEffectEvent(() => {
    if (!isRestored && initialDraft.addedPhotos.length > 0) {
      storeDraft();
    }
  });
  useEffect(() => storeInitialPhoto(), []);

  return {
    draft,
    status,
    isRestored,
    isSubmitting,
    hasLocationError: !!errors.location && !draft.location,
    commentRef: useController({control, name: 'comment'}).field.ref,
    updateDraft,
    async setLocation(location, options) {
      const projectId = await dispatch(findSuggestedProjectId(location));
      updateDraft(
        getValues('isProjectChosen') ? {location} : {location, projectId},
        options,
      );
    },
    submitForm: onValid => handleSubmit(onValid)(),
  };
}
