import { useTranslation } from 'react-i18next';
import { acceptInvitation } from '../../../api/team';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { CodeEntry } from '../CodeEntry';

export function AcceptInvitation() {
  const { t } = useTranslation();
  const { api, session } = useRuntime();

  async function redeemCode(code) {
    const { shopIds } = await acceptInvitation(api, code);
    await session.refreshShops();
    return t('link.invitation.success', { count: shopIds.length });
  }

  return (
    <CodeEntry
      textKey="link.invitation"
      sourceIcon="mail-open-outline"
      otherRouteName="LinkShop"
      redeemCode={redeemCode}
    />
  );
}
