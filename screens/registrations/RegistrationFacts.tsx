import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import DetailRow from '../../components/common/DetailRow';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import SyncStateChip from '../../components/common/SyncStateChip';
import {formatCoordinate} from '../../models/geometry';
import type {Registration} from '../../models/registration';
import {useProject} from '../../redux/queries/projectQueries';

interface RegistrationFactsProps {
  registration: Registration;
}

/** The registration's sync state, author, coordinates and project. */
const RegistrationFacts = ({registration}: RegistrationFactsProps) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const project = useProject(registration.projectId);

  return (
    <RowGroup>
      <DetailRow
        label={t('sync.title')}
        value={<SyncStateChip state={registration.syncState} />}
      />
      <DetailRow
        label={t('registrations.detail.author')}
        value={registration.createdByName}
      />
      <DetailRow
        label={t('registrations.detail.coordinates')}
        value={formatCoordinate(registration.location)}
      />
      {project && (
        <ListRow
          icon="folder-marker-outline"
          title={project.name}
          description={t('projects.project')}
          onPress={() => navigate('ProjectDetail', {projectId: project.id})}
        />
      )}
    </RowGroup>
  );
};

export default RegistrationFacts;
