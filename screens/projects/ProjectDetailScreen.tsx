import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import SecondaryText from '../../components/common/SecondaryText';
import {spacing, useAppTheme} from '../../components/common/theme';
import {useFormatter} from '../../components/common/useFormatter';
import {useIsLandscape} from '../../components/common/useIsLandscape';
import {canChangeRecord} from '../../models/authorship';
import {deleteProject} from '../../redux/actions/projectActions';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {useProject} from '../../redux/queries/projectQueries';
import {selectUser} from '../../redux/slices/sessionSlice';
import DeleteSheet from '../common/DeleteSheet';
import Screen from '../common/Screen';
import type {ScreenProps} from '../common/ScreenProps';
import RegistrationList from '../registrations/RegistrationList';
import {useRegistrationCountText} from '../registrations/useRegistrationCountText';
import EmptyProjectCard from './EmptyProjectCard';
import MissingProjectScreen from './MissingProjectScreen';
import PhotoListRow from './PhotoListRow';
import ProjectMap from './ProjectMap';

const ProjectDetailScreen = ({
  navigation,
  route,
}: ScreenProps<'ProjectDetail'>) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const {colors} = useAppTheme();
  const isLandscape = useIsLandscape();
  const user = useAppSelector(selectUser);
  const {projectId} = route.params;
  const project = useProject(projectId);
  const countText = useRegistrationCountText({projectId});
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  if (!project) {
    return <MissingProjectScreen />;
  }
  const radiusText = t('projects.radius', {
    distance: formatter.formatDistance(project.radiusM),
  });
  const facts = `${radiusText} · ${project.createdByName}`;
  const actions = [
    {
      icon: 'pencil-outline',
      label: t('common.edit'),
      onPress: () => navigation.navigate('ProjectForm', {projectId}),
    },
    {
      icon: 'delete-outline',
      label: t('common.delete'),
      onPress: () => setIsDeleteSheetOpen(true),
    },
  ];

  return (
    <Screen
      title={project.name}
      subtitle={countText}
      actions={canChangeRecord(user, project) ? actions : []}>
      <View style={[styles.body, isLandscape && styles.row]}>
        <View style={styles.map}>
          <ProjectMap project={project} />
        </View>
        <View
          style={[
            isLandscape ? styles.sideList : styles.list,
            {borderColor: colors.divider},
          ]}>
          <RegistrationList
            filter={{projectId}}
            header={
              <>
                <SecondaryText style={styles.facts}>{facts}</SecondaryText>
                <PhotoListRow projectId={projectId} />
              </>
            }
            emptyState={<EmptyProjectCard />}
          />
        </View>
      </View>
      {isDeleteSheetOpen && (
        <DeleteSheet
          title={t('projects.detail.deleteTitle')}
          message={t('projects.detail.deleteMessage', {name: project.name})}
          confirmLabel={t('projects.detail.delete')}
          onDelete={() => dispatch(deleteProject(projectId))}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  body: {flex: 1},
  row: {flexDirection: 'row'},
  map: {flex: 2},
  list: {flex: 3, borderTopWidth: 1},
  sideList: {flex: 3, borderLeftWidth: 1},
  facts: {marginVertical: spacing.md, marginHorizontal: spacing.xs},
});

export default ProjectDetailScreen;
