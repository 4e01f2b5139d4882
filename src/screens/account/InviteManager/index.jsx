import { useTranslation } from 'react-i18next';
import { object } from 'superstruct';
import { createInvitation } from '../../../api/team';
import { FormField, FormScreen } from '../../../components';
import { useApiForm, useOwnedShops, useShowNotice } from '../../../hooks';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { emailSchema, shopIdsSchema } from '../../../utils/validation';
import { ShopChecklist } from '../ShopChecklist';

const schema = object({ email: emailSchema, shopIds: shopIdsSchema });

export function InviteManager({ navigation }) {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const showNotice = useShowNotice();
  const shops = useOwnedShops();
  const form = useApiForm({
    schema,
    defaultValues: { email: '', shopIds: shops.length === 1 ? [shops[0].id] : [] },
    onSubmit: async (values) => {
      const { email } = await createInvitation(api, values);
      showNotice(t('team.invite.sent', { email }));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('team.invite.title')}
      subtitle={t('team.invite.subtitle')}
      form={form}
      submitLabel={t('team.invite.submit')}
    >
      <FormField
        form={form}
        name="email"
        type="email"
        label={t('auth.email')}
        hint={t('team.invite.emailHint')}
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={undefined}
      />
      <ShopChecklist form={form} shops={shops} />
    </FormScreen>
  );
}
