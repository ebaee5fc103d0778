import {useEffect, useEffectEvent} from 'react';
import type {PhotoVariant} from '../../models/photo';
import {useAppSelector} from '../../redux/hooks';
import {usePhotoUriQuery} from '../../redux/queries/photoQueries';
import {selectSyncStatus} from '../../redux/slices/syncSlice';

interface PhotoUri {
  uri: string | undefined;
  hasFailed: boolean;
}

/** A failed download is repeated after each sync that reaches the server. */
export function usePhotoUri(photoId: string, variant: PhotoVariant): PhotoUri {
  const {currentData, isError, refetch} = usePhotoUriQuery({photoId, variant});
  const lastSyncedAt = useAppSelector(
    state => selectSyncStatus(state).lastSyncedAt,
  );
  const retryDownload = useEffectEvent(() => isError && refetch());
  useEffect(() => {
    retryDownload();
  }, [lastSyncedAt]);
  return {uri: currentData, hasFailed: isError};
}
