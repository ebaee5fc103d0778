import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import SignOutSheet from './SignOutSheet';

const SignOutButton = () => {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ActionButton
        variant="dangerText"
        icon="logout"
        label={t('auth.signOut.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SignOutSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
};

export default SignOutButton;
