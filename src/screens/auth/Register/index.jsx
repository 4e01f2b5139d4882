import { useTranslation } from 'react-i18next';
import { object } from 'superstruct';
import { register } from '../../../api/auth';
import { DiscardGuard, FormField, FormSubmit, LinkPrompt } from '../../../components';
import { useApiForm } from '../../../hooks';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { displayNameSchema, emailSchema, passwordSchema } from '../../../utils/validation';
import { AuthLayout } from '../AuthLayout';

const schema = object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: passwordSchema,
});

export function Register({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const { api, session } = useRuntime();
  const form = useApiForm({
    schema,
    defaultValues: { displayName: '', email: route.params.email, password: '' },
    fieldByErrorCode: { email_taken: 'email' },
    onSubmit: async (values) =>
      session.start(await register(api, { ...values, language: i18n.language })),
  });
  const goBack = () => navigation.goBack();

  return (
    <AuthLayout
      title={t('auth.register.title')}
      subtitle={t('auth.register.subtitle')}
      onBack={goBack}
    >
      <FormField
        form={form}
        name="displayName"
        type="name"
        label={t('auth.displayName')}
        nextName="email"
      />
      <FormField
        form={form}
        name="email"
        type="email"
        label={t('auth.email')}
        nextName="password"
      />
      <FormField
        form={form}
        name="password"
        type="newPassword"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
      />
      <FormSubmit form={form} label={t('auth.register.submit')} />
      <LinkPrompt
        question={t('auth.register.haveAccount')}
        label={t('auth.signIn.title')}
        onPress={goBack}
      />
      <DiscardGuard form={form} />
    </AuthLayout>
  );
}
