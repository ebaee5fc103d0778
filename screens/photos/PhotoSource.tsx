import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import LoadingState from '../../components/common/LoadingState';
import DarkLayout from '../../components/photos/DarkLayout';
import {requestPermission} from '../../redux/actions/permissionActions';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectPermissions} from '../../redux/slices/permissionsSlice';
import CameraUnavailable from './CameraUnavailable';
import Viewfinder, {type ViewfinderProps} from './Viewfinder';

type PhotoSourceProps = Omit<ViewfinderProps, 'onError'>;

/** The camera, or the gallery when the camera is denied or does not start. */
const PhotoSource = ({onCapture, ...torchProps}: PhotoSourceProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectPermissions).camera;
  const [isPrompting, setIsPrompting] = useState(status === 'requestable');
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (isPrompting) {
      dispatch(requestPermission('camera')).finally(() =>
        setIsPrompting(false),
      );
    }
  }, [dispatch, isPrompting]);

  if (isPrompting) {
    return (
      <DarkLayout>
        <LoadingState />
      </DarkLayout>
    );
  }
  if (status !== 'granted') {
    return (
      <CameraUnavailable
        cause="denied"
        retryLabel={t(
          status === 'blocked'
            ? 'permissions.openSettings'
            : 'photos.camera.allow',
        )}
        onRetry={() => setIsPrompting(true)}
        onCapture={onCapture}
      />
    );
  }
  return hasFailed ? (
    <CameraUnavailable
      cause="failed"
      retryLabel={t('common.tryAgain')}
      onRetry={() => setHasFailed(false)}
      onCapture={onCapture}
    />
  ) : (
    <Viewfinder
      {...torchProps}
      onCapture={onCapture}
      onError={() => setHasFailed(true)}
    />
  );
};

export default PhotoSource;
