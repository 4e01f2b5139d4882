import { useTranslation } from 'react-i18next';
import { object } from 'superstruct';
import { changePassword } from '../../../api/account';
import { Callout, FormField, FormScreen } from '../../../components';
import { useApiForm, useShowNotice } from '../../../hooks';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { passwordSchema } from '../../../utils/validation';

const schema = object({ currentPassword: passwordSchema, newPassword: passwordSchema });

export function ChangePassword({ navigation }) {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const showNotice = useShowNotice();
  const form = useApiForm({
    schema,
    defaultValues: { currentPassword: '', newPassword: '' },
    fieldByErrorCode: { wrong_password: 'currentPassword' },
    onSubmit: async (passwords) => {
      await changePassword(api, passwords);
      showNotice(t('profile.password.changed'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('profile.password.title')} form={form} submitLabel={t('common.save')}>
      <FormField
        form={form}
        name="currentPassword"
        type="password"
        label={t('profile.password.current')}
        nextName="newPassword"
      />
      <FormField
        form={form}
        name="newPassword"
        type="newPassword"
        label={t('profile.password.new')}
        hint={t('auth.passwordHint')}
      />
      <Callout
        tone="primary"
        icon="phone-portrait-outline"
        message={t('profile.password.otherSessions')}
      />
    </FormScreen>
  );
}
