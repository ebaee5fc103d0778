import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';

/** Leads from a record whose upload failed to the reason and Retry. */
const FailedUploadLink = () => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();

  return (
    <RowGroup>
      <ListRow
        icon="cloud-alert-outline"
        tone="error"
        title={t('sync.failedUploads.linkTitle')}
        description={t('sync.failedUploads.linkMessage')}
        onPress={() => navigate('FailedUploads')}
      />
    </RowGroup>
  );
};

export default FailedUploadLink;
