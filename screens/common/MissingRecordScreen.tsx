import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import LoadingState from '../../components/common/LoadingState';
import StateMessage from '../../components/common/StateMessage';
import Screen from './Screen';

interface MissingRecordScreenProps {
  title: string;
  query: {isSuccess: boolean; isError: boolean; refetch(): unknown};
  /** Shown when `query` succeeded without finding the record. */
  missingTexts: {title: string; message: string};
}

/** Replaces a record's screen while the record is loading, unreadable or deleted. */
const MissingRecordScreen = ({
  title,
  query,
  missingTexts,
}: MissingRecordScreenProps) => {
  const {t} = useTranslation();
  const {goBack} = useNavigation();
  return (
    <Screen title={title}>
      {query.isSuccess ? (
        <StateMessage icon="delete-outline" tone="neutral" {...missingTexts}>
          <ActionButton label={t('common.back')} onPress={goBack} />
        </StateMessage>
      ) : (
        <LoadingState query={query} />
      )}
    </Screen>
  );
};

export default MissingRecordScreen;
