import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {TextInput} from 'react-native-paper';
import ActionButton from '../../components/common/ActionButton';
import InlineAlert from '../../components/common/InlineAlert';
import TextField from '../../components/common/TextField';
import {spacing, touchSize} from '../../components/common/theme';
import {type Credentials, credentialsSchema} from '../../models/credentials';
import {
  openPasswordReset,
  signIn,
  type SignInFailure,
} from '../../redux/actions/sessionActions';
import {useAppDispatch} from '../../redux/hooks';

interface CredentialsFormProps {
  /** Limits the form to this account. */
  fixedEmail?: string;
}

const CredentialsForm = ({fixedEmail}: CredentialsFormProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  const {control, formState, handleSubmit, setFocus} = useForm<Credentials>({
    resolver: zodResolver(credentialsSchema),
    defaultValues: {email: fixedEmail ?? '', password: ''},
  });
  const email = useController({control, name: 'email'}).field;
  const password = useController({control, name: 'password'}).field;

  const submitForm = handleSubmit(async credentials => {
    setFailure(null);
    setFailure(await dispatch(signIn(credentials)));
  });

  return (
    <>
      <TextField
        ref={email.ref}
        label={t('auth.email')}
        value={email.value}
        onChangeText={email.onChange}
        errorMessage={formState.errors.email && t('auth.errors.emailInvalid')}
        editable={!fixedEmail}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        ref={password.ref}
        label={t('auth.password')}
        value={password.value}
        onChangeText={password.onChange}
        errorMessage={
          formState.errors.password && t('auth.errors.passwordMissing')
        }
        secureTextEntry={!isPasswordVisible}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => !formState.isSubmitting && submitForm()}
        right={
          <TextInput.Icon
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            accessibilityLabel={t(
              isPasswordVisible ? 'auth.hidePassword' : 'auth.showPassword',
            )}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            style={styles.visibilityButton}
          />
        }
      />
      {failure && (
        <InlineAlert tone="error" message={t(`auth.errors.${failure}`)} />
      )}
      <ActionButton
        label={t('auth.signIn')}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
        style={styles.submit}
      />
      <ActionButton
        variant="text"
        label={t('auth.forgotPassword')}
        onPress={() => dispatch(openPasswordReset())}
      />
    </>
  );
};

const styles = StyleSheet.create({
  visibilityButton: {
    width: touchSize.minimum,
    height: touchSize.minimum,
    margin: 0,
  },
  submit: {marginTop: spacing.sm},
});

export default CredentialsForm;
