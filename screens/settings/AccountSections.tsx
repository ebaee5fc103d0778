import {useTranslation} from 'react-i18next';
import DetailRow from '../../components/common/DetailRow';
import RowGroup from '../../components/common/RowGroup';
import SectionTitle from '../../components/common/SectionTitle';
import StatusChip from '../../components/common/StatusChip';
import {useFormatter} from '../../components/common/useFormatter';
import {useAppSelector} from '../../redux/hooks';
import {selectLicence, selectUser} from '../../redux/slices/sessionSlice';

const AccountSections = () => {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const user = useAppSelector(selectUser);
  const check = useAppSelector(selectLicence)?.check;

  if (!user || !check) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('auth.licence.title')} />
      <RowGroup>
        <DetailRow
          label={t('auth.licence.status')}
          value={
            <StatusChip
              icon="check"
              tone="success"
              label={t('auth.licence.active')}
            />
          }
        />
        <DetailRow
          label={t('auth.licence.validUntil')}
          value={
            check.validUntil
              ? formatter.formatDateTime(check.validUntil)
              : t('auth.licence.noEndDate')
          }
        />
        <DetailRow
          label={t('auth.licence.lastChecked')}
          value={formatter.formatDateTime(check.checkedAt)}
        />
      </RowGroup>
      <SectionTitle title={t('settings.account')} />
      <RowGroup>
        <DetailRow label={t('auth.email')} value={user.email} />
        <DetailRow label={t('settings.organisation')} value={user.orgName} />
        <DetailRow
          label={t('settings.role')}
          value={t(`auth.roles.${user.role}`)}
        />
      </RowGroup>
    </>
  );
};

export default AccountSections;
