import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../../components';

/** A note from the shop software. It renders nothing without one. */
export function NoteCard({ note }) {
  const { t } = useTranslation();
  if (!note) return null;
  return (
    <Card isList>
      <ListRow icon="chatbox-outline" tone="neutral" title={t('shop.note')} subtitle={note} />
    </Card>
  );
}
