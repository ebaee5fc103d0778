import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ListRow from '../../components/common/ListRow';
import SecondaryText from '../../components/common/SecondaryText';
import Sheet from '../../components/common/Sheet';
import {spacing} from '../../components/common/theme';
import {useFormatter} from '../../components/common/useFormatter';
import {APPEARANCE_BY_TYPE} from '../../components/registrations/typeAppearance';
import {
  getLocationLabel,
  getRegistrationTitle,
} from '../../locales/registrationTexts';
import type {CapturedPhoto} from '../../models/photo';
import {addPhotoToRegistration} from '../../redux/actions/photoActions';
import {useAppDispatch} from '../../redux/hooks';
import {useAttachTargetsQuery} from '../../redux/queries/photoQueries';

interface AttachSheetProps {
  photo: CapturedPhoto;
  onAttached(): void;
  onClose(): void;
}

/** Adds `photo` to one of the user's registrations. */
const AttachSheet = ({photo, onAttached, onClose}: AttachSheetProps) => {
  const {t, i18n} = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const {data: registrations = [], isLoading} = useAttachTargetsQuery(photo);

  const attachPhoto = async (registrationId: string) => {
    onClose();
    if (await dispatch(addPhotoToRegistration(photo, registrationId))) {
      onAttached();
    }
  };

  return (
    !isLoading && (
      <Sheet title={t('photos.attach.title')} onClose={onClose}>
        <SecondaryText variant="bodyLarge">
          {t(
            registrations.length > 0
              ? 'photos.attach.hint'
              : 'photos.attach.empty',
          )}
        </SecondaryText>
        <View style={styles.rows}>
          {registrations.map(registration => (
            <ListRow
              key={registration.id}
              {...APPEARANCE_BY_TYPE[registration.type]}
              title={getRegistrationTitle(i18n, registration)}
              description={`${getLocationLabel(registration.location)} · ${formatter.formatDateTime(registration.createdAt)}`}
              onPress={() => attachPhoto(registration.id)}
            />
          ))}
        </View>
      </Sheet>
    )
  );
};

const styles = StyleSheet.create({
  rows: {marginHorizontal: -spacing.lg},
});

export default AttachSheet;
