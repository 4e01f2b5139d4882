import { useTranslation } from 'react-i18next';
import { object } from 'superstruct';
import { Button, DiscardGuard, FormSubmit } from '../../../components';
import { useApiForm } from '../../../hooks';
import { shopIdsSchema } from '../../../utils/validation';
import { ShopChecklist } from '../ShopChecklist';

const schema = object({ shopIds: shopIdsSchema });

export function ManagerShopsForm({ shops, shopIds, isRemoving, onSave, onRemove }) {
  const { t } = useTranslation();
  const form = useApiForm({
    schema,
    defaultValues: { shopIds },
    onSubmit: (values) => onSave(values.shopIds),
  });
  return (
    <>
      <ShopChecklist form={form} shops={shops} />
      <FormSubmit form={form} label={t('common.save')} />
      <Button variant="dangerText" label={t('team.removal.removeManager')} onPress={onRemove} />
      {!isRemoving && <DiscardGuard form={form} />}
    </>
  );
}
