import {useNavigation} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query/react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import {canChangeRecord} from '../../models/authorship';
import type {Track} from '../../models/track';
import {changeTrackProject} from '../../redux/actions/trackActions';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {useProject} from '../../redux/queries/projectQueries';
import {useWorkOrderQuery} from '../../redux/queries/workOrderQueries';
import {selectUser} from '../../redux/slices/sessionSlice';
import ProjectSheet from '../projects/ProjectSheet';

interface TrackFactsProps {
  track: Track;
}

const TrackFacts = ({track}: TrackFactsProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const canChange = canChangeRecord(useAppSelector(selectUser), track);
  const project = useProject(track.projectId);
  const order = useWorkOrderQuery(track.workOrderId ?? skipToken).currentData;
  const {navigate} = useNavigation();
  const [isChoosingProject, setIsChoosingProject] = useState(false);

  return (
    <>
      <RowGroup>
        {!canChange && (
          <ListRow
            icon="account-outline"
            title={track.createdByName}
            description={t('tracking.detail.driver')}
          />
        )}
        <ListRow
          icon="folder-marker-outline"
          title={project?.name ?? t('projects.none')}
          description={t('projects.project')}
          onPress={canChange ? () => setIsChoosingProject(true) : undefined}
        />
        {order && (
          <ListRow
            icon="clipboard-check-outline"
            title={order.title}
            description={t('tracking.setup.workOrder')}
            onPress={() => navigate('WorkOrderDetail', {workOrderId: order.id})}
          />
        )}
      </RowGroup>
      {isChoosingProject && (
        <ProjectSheet
          projectId={track.projectId}
          origin={null}
          onSelect={projectId =>
            dispatch(changeTrackProject(track.id, projectId))
          }
          onClose={() => setIsChoosingProject(false)}
        />
      )}
    </>
  );
};

export default TrackFacts;
