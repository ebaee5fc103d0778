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

/** The registration's author and state, and the records that it belongs to. */
const RegistrationFacts = ({registration}: RegistrationFactsProps) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const project = useProject(registration.projectId);
  const {workOrderId} = registration;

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
      {!!workOrderId && (
        <ListRow
          icon="clipboard-check-outline"
          title={t('registrations.detail.workOrder')}
          description={t('registrations.detail.workOrderHint')}
          onPress={() => navigate('WorkOrderDetail', {workOrderId})}
        />
      )}
    </RowGroup>
  );
};

export default RegistrationFacts;
