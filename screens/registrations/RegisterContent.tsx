import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FAB} from 'react-native-paper';
import ActionButton from '../../components/common/ActionButton';
import StateMessage from '../../components/common/StateMessage';
import {radius, spacing, touchSize} from '../../components/common/theme';
import type {RegistrationFilter} from '../../models/registration';
import {useAppSelector} from '../../redux/hooks';
import {useProject} from '../../redux/queries/projectQueries';
import {useRegistrationCountQuery} from '../../redux/queries/registrationQueries';
import {selectCanWrite} from '../../redux/slices/sessionSlice';
import Screen from '../common/Screen';
import DraftList from './DraftList';
import RegisterFilters from './RegisterFilters';
import RegistrationList from './RegistrationList';
import {useRegistrationCountText} from './useRegistrationCountText';

const RegisterContent = () => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const canWrite = useAppSelector(selectCanWrite);
  const [selection, setSelection] = useState<RegistrationFilter>({});
  const project = useProject(selection.projectId);
  // A deleted project no longer filters.
  const filter = {...selection, projectId: project?.id};
  const countText = useRegistrationCountText(filter);
  const hasRegistrations = useRegistrationCountQuery({limit: 1}).data !== 0;
  const openForm = () => navigate('RegistrationForm');

  const emptyState =
    hasRegistrations && Object.values(filter).some(Boolean) ? (
      <StateMessage
        icon="filter-off-outline"
        title={t('registrations.list.noMatchTitle')}
        message={t('registrations.list.noMatchMessage')}>
        <ActionButton
          variant="tonal"
          label={t('registrations.list.clearFilters')}
          onPress={() => setSelection({})}
        />
      </StateMessage>
    ) : (
      <StateMessage
        icon="map-marker-plus"
        title={t('registrations.list.emptyTitle')}
        message={t(
          canWrite
            ? 'registrations.list.emptyMessage'
            : 'registrations.list.emptyReadOnlyMessage',
        )}>
        {canWrite && (
          <ActionButton
            label={t('registrations.list.createFirst')}
            onPress={openForm}
          />
        )}
      </StateMessage>
    );

  return (
    <Screen
      kind="tab"
      title={t('common.tabs.register')}
      subtitle={[project?.name, countText].filter(Boolean).join(' · ')}
      actions={[
        {
          icon: 'folder-marker-outline',
          label: t('projects.title'),
          onPress: () => navigate('Projects'),
        },
      ]}>
      <View style={styles.body}>
        {hasRegistrations && (
          <RegisterFilters filter={filter} onChange={setSelection} />
        )}
        <RegistrationList
          filter={filter}
          header={<DraftList />}
          emptyState={emptyState}
          bottomInset={hasRegistrations ? touchSize.primary + spacing.lg : 0}
        />
        {canWrite && hasRegistrations && (
          <FAB
            icon="plus"
            label={t('registrations.list.new')}
            accessibilityLabel={t('registrations.new')}
            onPress={openForm}
            style={styles.button}
          />
        )}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  body: {flex: 1},
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radius.pill,
  },
});

export default RegisterContent;
