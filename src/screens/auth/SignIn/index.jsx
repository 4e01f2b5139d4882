import { useTranslation } from 'react-i18next';
import { object } from 'superstruct';
import { signIn } from '../../../api/auth';
import { Button, Callout, FormField, FormSubmit, LinkPrompt } from '../../../components';
import { useApiForm, useSession } from '../../../hooks';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { emailSchema, passwordSchema } from '../../../utils/validation';
import { AuthLayout } from '../AuthLayout';
import useStyles from './styles';

const schema = object({ email: emailSchema, password: passwordSchema });

export function SignIn({ navigation }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { api, session } = useRuntime();
  const expiredEmail = useSession((state) => state.expiredEmail);
  const form = useApiForm({
    schema,
    defaultValues: { email: expiredEmail ?? '', password: '' },
    onSubmit: async (credentials) => session.start(await signIn(api, credentials)),
  });
  const openWithEmail = (routeName) =>
    navigation.navigate(routeName, { email: form.getValues('email') });

  return (
    <AuthLayout title={t('auth.signIn.title')} subtitle={t('auth.signIn.subtitle')}>
      {expiredEmail !== null && (
        <Callout
          icon="time-outline"
          title={t('errors.session_expired.title')}
          message={t('errors.session_expired.message')}
        />
      )}
      <FormField
        form={form}
        name="email"
        type="email"
        label={t('auth.email')}
        nextName="password"
      />
      <FormField form={form} name="password" type="password" label={t('auth.password')} />
      <Button
        variant="text"
        label={t('auth.signIn.forgotPassword')}
        onPress={() => openWithEmail('ForgotPassword')}
        style={styles.forgotPassword}
      />
      <FormSubmit form={form} label={t('auth.signIn.title')} />
      <LinkPrompt
        question={t('auth.signIn.newHere')}
        label={t('auth.signIn.createAccount')}
        onPress={() => openWithEmail('Register')}
      />
    </AuthLayout>
  );
}
