import { useTranslation } from 'react-i18next';
import { object } from 'superstruct';
import { updateAccount } from '../../../api/account';
import { FormField, FormScreen } from '../../../components';
import { useAccount, useApiForm } from '../../../hooks';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { displayNameSchema } from '../../../utils/validation';

const schema = object({ displayName: displayNameSchema });

export function EditName({ navigation }) {
  const { t } = useTranslation();
  const { api, session } = useRuntime();
  const { displayName } = useAccount();
  const form = useApiForm({
    schema,
    defaultValues: { displayName },
    onSubmit: async (changes) => {
      await session.setAccount(await updateAccount(api, changes));
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('profile.name.title')} form={form} submitLabel={t('common.save')}>
      <FormField
        autoFocus
        form={form}
        name="displayName"
        type="name"
        label={t('auth.displayName')}
        hint={t('profile.name.hint')}
      />
    </FormScreen>
  );
}
