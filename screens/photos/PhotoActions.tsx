import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import IconAction from '../../components/common/IconAction';
import {useAppTheme} from '../../components/common/theme';
import {canChangeRecord} from '../../models/authorship';
import {deletePhoto} from '../../redux/actions/photoActions';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {usePhotoQuery} from '../../redux/queries/photoQueries';
import {selectUser} from '../../redux/slices/sessionSlice';
import DeleteSheet from '../common/DeleteSheet';
import AttachSheet from './AttachSheet';

interface PhotoActionsProps {
  photoId: string;
}

/** For an own photo in a project's list. A registration's photos change in its form. */
const PhotoActions = ({photoId}: PhotoActionsProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {goBack} = useNavigation();
  const {colors} = useAppTheme();
  const user = useAppSelector(selectUser);
  const {currentData: photo} = usePhotoQuery(photoId);
  const [openSheet, setOpenSheet] = useState<'attach' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  if (!photo || photo.registrationId || !canChangeRecord(user, photo)) {
    return null;
  }
  return (
    <>
      <IconAction
        icon="paperclip"
        label={t('photos.attach.title')}
        color={colors.text}
        onPress={() => setOpenSheet('attach')}
      />
      <IconAction
        icon="delete-outline"
        label={t('common.delete')}
        color={colors.text}
        onPress={() => setOpenSheet('delete')}
      />
      {openSheet === 'attach' && (
        <AttachSheet photo={photo} onAttached={goBack} onClose={closeSheet} />
      )}
      {openSheet === 'delete' && (
        <DeleteSheet
          title={t('photos.viewer.deleteTitle')}
          message={t('photos.viewer.deleteMessage')}
          confirmLabel={t('photos.viewer.delete')}
          onDelete={() => dispatch(deletePhoto(photoId))}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

export default PhotoActions;
