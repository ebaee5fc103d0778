import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import {spacing} from '../../components/common/theme';
import {useFormatter} from '../../components/common/useFormatter';
import {getLocationLabel} from '../../locales/registrationTexts';
import {useDraftsQuery} from '../../redux/queries/registrationQueries';

/** The forms that were left, or lost with the process, before they were saved. */
const DraftList = () => {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {navigate} = useNavigation();
  const {data: drafts = []} = useDraftsQuery();

  return (
    drafts.length > 0 && (
      <View style={styles.list}>
        <RowGroup>
          {drafts.map(({draft, savedAt}) => (
            <ListRow
              key={draft.id}
              icon="pencil-outline"
              tone="warning"
              title={t(
                draft.isNew
                  ? 'registrations.draft.title'
                  : 'registrations.draft.editTitle',
              )}
              description={[
                draft.location && getLocationLabel(draft.location),
                formatter.formatDateTime(savedAt),
              ]
                .filter(Boolean)
                .join(' · ')}
              onPress={() =>
                navigate('RegistrationForm', {registrationId: draft.id})
              }
            />
          ))}
        </RowGroup>
      </View>
    )
  );
};

const styles = StyleSheet.create({
  list: {marginTop: spacing.md},
});

export default DraftList;
