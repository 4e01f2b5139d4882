import { useTranslation } from 'react-i18next';
import { EmptyState, ScrollContent } from '../../../components';

export function LockedNotice({ message, action }) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        icon="lock-closed-outline"
        title={t('reports.locked.title')}
        message={message}
        secondaryAction={action}
      />
    </ScrollContent>
  );
}
