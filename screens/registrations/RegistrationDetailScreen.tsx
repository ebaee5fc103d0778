import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import {useFormatter} from '../../components/common/useFormatter';
import {getRegistrationTitle} from '../../locales/registrationTexts';
import {canChangeRecord} from '../../models/authorship';
import {deleteRegistration} from '../../redux/actions/registrationActions';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {useRegistrationQuery} from '../../redux/queries/registrationQueries';
import {selectUser} from '../../redux/slices/sessionSlice';
import DeleteSheet from '../common/DeleteSheet';
import MissingRecordScreen from '../common/MissingRecordScreen';
import Screen from '../common/Screen';
import type {ScreenProps} from '../common/ScreenProps';
import RegistrationDetails from './RegistrationDetails';

const RegistrationDetailScreen = ({
  navigation,
  route,
}: ScreenProps<'RegistrationDetail'>) => {
  const {t, i18n} = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const user = useAppSelector(selectUser);
  const {registrationId} = route.params;
  const query = useRegistrationQuery(registrationId);
  const registration = query.currentData;
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  if (!registration) {
    return (
      <MissingRecordScreen
        title={t('registrations.registration')}
        query={query}
        missingTexts={t('registrations.missing', {returnObjects: true})}
      />
    );
  }
  const canChange = canChangeRecord(user, registration);
  const deleteAction = {
    icon: 'delete-outline',
    label: t('common.delete'),
    onPress: () => setIsDeleteSheetOpen(true),
  };

  return (
    <Screen
      title={getRegistrationTitle(i18n, registration)}
      subtitle={`${t(`registrations.types.${registration.type}`)} · ${formatter.formatDateTime(registration.createdAt)}`}
      actions={canChange ? [deleteAction] : []}
      footer={
        canChange && (
          <ActionButton
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() =>
              navigation.navigate('RegistrationForm', {registrationId})
            }
          />
        )
      }>
      <RegistrationDetails registration={registration} />
      {isDeleteSheetOpen && (
        <DeleteSheet
          title={t('registrations.detail.deleteTitle')}
          message={t('registrations.detail.deleteMessage')}
          confirmLabel={t('registrations.detail.delete')}
          onDelete={() => dispatch(deleteRegistration(registrationId))}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </Screen>
  );
};

export default RegistrationDetailScreen;
