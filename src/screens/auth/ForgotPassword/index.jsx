import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'superstruct';
import { requestPasswordReset } from '../../../api/auth';
import { Button, Callout, FormField, FormSubmit } from '../../../components';
import { useApiForm } from '../../../hooks';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { emailSchema } from '../../../utils/validation';
import { AuthLayout } from '../AuthLayout';

const schema = object({ email: emailSchema });

export function ForgotPassword({ navigation, route }) {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const [isSent, setIsSent] = useState(false);
  const form = useApiForm({
    schema,
    defaultValues: { email: route.params.email },
    onSubmit: async ({ email }) => {
      setIsSent(false);
      await requestPasswordReset(api, email);
      setIsSent(true);
    },
  });
  const goBack = () => navigation.goBack();

  return (
    <AuthLayout title={t('auth.forgot.title')} subtitle={t('auth.forgot.subtitle')} onBack={goBack}>
      <FormField form={form} name="email" type="email" label={t('auth.email')} />
      {isSent && (
        <Callout
          isAnnounced
          tone="success"
          icon="mail-unread-outline"
          title={t('auth.forgot.sent')}
          message={t('auth.forgot.sentHint')}
        />
      )}
      <FormSubmit
        form={form}
        variant={isSent ? 'secondary' : 'primary'}
        label={t(isSent ? 'auth.forgot.sendAgain' : 'auth.forgot.submit')}
      />
      <Button variant="text" label={t('auth.forgot.backToSignIn')} onPress={goBack} />
    </AuthLayout>
  );
}
