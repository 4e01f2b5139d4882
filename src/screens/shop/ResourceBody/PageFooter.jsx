import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { Footnote } from '../Footnote';
import useStyles from './styles';

/** Ends a list that has more pages. Its button retries a page that did not load on scrolling. */
export function PageFooter({ resource: { canRefresh, isLoadingMore, loadMore } }) {
  const styles = useStyles();
  const { t } = useTranslation();
  if (!canRefresh) return <Footnote style={styles.footer}>{t('shop.moreWhenOnline')}</Footnote>;
  return (
    <Button
      variant="text"
      label={t('shop.loadMore')}
      isBusy={isLoadingMore}
      onPress={loadMore}
      style={styles.footer}
    />
  );
}
