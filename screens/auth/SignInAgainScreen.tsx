import {useTranslation} from 'react-i18next';
import ScrollContent from '../../components/common/ScrollContent';
import SecondaryText from '../../components/common/SecondaryText';
import {useAppSelector} from '../../redux/hooks';
import {selectUser} from '../../redux/slices/sessionSlice';
import Screen from '../common/Screen';
import CredentialsForm from './CredentialsForm';

const SignInAgainScreen = () => {
  const {t} = useTranslation();
  const user = useAppSelector(selectUser);

  return (
    <Screen
      kind="form"
      title={t('auth.signInAgain.title')}
      subtitle={t('auth.signInAgain.subtitle')}>
      <ScrollContent>
        <SecondaryText variant="bodyLarge">
          {t('auth.signInAgain.message')}
        </SecondaryText>
        <CredentialsForm fixedEmail={user?.email} />
      </ScrollContent>
    </Screen>
  );
};

export default SignInAgainScreen;
