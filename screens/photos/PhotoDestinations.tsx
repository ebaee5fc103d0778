import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import ButtonRow from '../../components/common/ButtonRow';
import {addPhotoToProject} from '../../redux/actions/photoActions';
import {useAppDispatch} from '../../redux/hooks';
import {useProjects} from '../../redux/queries/projectQueries';
import type {Capture} from '../../services/photos/PhotoCapture';
import ProjectSheet from '../projects/ProjectSheet';
import AttachSheet from './AttachSheet';

interface PhotoDestinationsProps {
  capture: Capture;
  onNewRegistration(): void;
  /** The photo was added to an existing registration or to a project. */
  onSaved(): void;
}

const PhotoDestinations = ({
  capture: {photo, location},
  onNewRegistration,
  onSaved,
}: PhotoDestinationsProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const projects = useProjects();
  const [openSheet, setOpenSheet] = useState<'registration' | 'project' | null>(
    null,
  );
  const closeSheet = () => setOpenSheet(null);

  const keepInProject = async (projectId: string | null) => {
    const project = projects.find(({id}) => id === projectId);
    if (await dispatch(addPhotoToProject(photo, project))) {
      onSaved();
    }
  };

  return (
    <>
      <ButtonRow>
        <ActionButton
          variant="tonal"
          label={t('photos.review.addToExisting')}
          onPress={() => setOpenSheet('registration')}
        />
        <ActionButton
          variant="tonal"
          label={t('photos.review.keepInProject')}
          onPress={() => setOpenSheet('project')}
        />
      </ButtonRow>
      <ActionButton
        icon="plus"
        label={t('registrations.new')}
        onPress={onNewRegistration}
      />
      {openSheet === 'registration' && (
        <AttachSheet photo={photo} onAttached={onSaved} onClose={closeSheet} />
      )}
      {openSheet === 'project' && (
        <ProjectSheet
          title={t('photos.review.keepInProject')}
          origin={location}
          onSelect={keepInProject}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

export default PhotoDestinations;
