import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import ContentCard from '../../components/common/ContentCard';
import ListRow from '../../components/common/ListRow';
import {spacing} from '../../components/common/theme';
import {useAppSelector} from '../../redux/hooks';
import {selectCanWrite} from '../../redux/slices/sessionSlice';

/** The empty state of a project's list, low enough to fit under its map. */
const EmptyProjectCard = () => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const canWrite = useAppSelector(selectCanWrite);

  return (
    <ContentCard isFullBleed style={styles.card}>
      <ListRow
        icon="map-marker-plus"
        title={t('registrations.list.emptyTitle')}
        description={t('projects.detail.emptyMessage')}
      />
      {canWrite && (
        <ActionButton
          variant="tonal"
          label={t('registrations.new')}
          onPress={() => navigate('RegistrationForm')}
          style={styles.button}
        />
      )}
    </ContentCard>
  );
};

const styles = StyleSheet.create({
  card: {marginTop: spacing.md},
  button: {marginHorizontal: spacing.lg, marginBottom: spacing.lg},
});

export default EmptyProjectCard;
