import { useTranslation } from 'react-i18next';
import { object } from 'superstruct';
import { deleteAccount } from '../../../api/account';
import { Card, FormField, FormScreen, ListRow } from '../../../components';
import { useAccount, useApiForm, useShowNotice } from '../../../hooks';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { passwordSchema } from '../../../utils/validation';

const schema = object({ password: passwordSchema });

export function DeleteAccount() {
  const { t } = useTranslation();
  const { api, session } = useRuntime();
  const { email } = useAccount();
  const showNotice = useShowNotice();
  const form = useApiForm({
    schema,
    defaultValues: { password: '' },
    fieldByErrorCode: { wrong_password: 'password' },
    onSubmit: async ({ password }) => {
      await session.endWith(() => deleteAccount(api, password));
      showNotice(t('profile.deletion.done'));
    },
  });

  return (
    <FormScreen
      title={t('profile.deletion.title')}
      subtitle={email}
      form={form}
      submitLabel={t('profile.deletion.submit')}
      submitVariant="danger"
    >
      <Card isList>
        <ListRow
          icon="trash-outline"
          tone="error"
          title={t('profile.deletion.lostTitle')}
          subtitle={t('profile.deletion.lostMessage')}
        />
        <ListRow
          hasDivider
          icon="storefront-outline"
          tone="success"
          title={t('profile.deletion.keptTitle')}
          subtitle={t('profile.deletion.keptMessage')}
        />
      </Card>
      <FormField
        form={form}
        name="password"
        type="password"
        label={t('auth.password')}
        hint={t('profile.deletion.passwordHint')}
      />
    </FormScreen>
  );
}
