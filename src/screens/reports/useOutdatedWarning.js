import { useTranslation } from 'react-i18next';
import { useConnectionStatus, useFormat, useSavedTime } from '../../hooks';

/** Says when `resource` was saved unless it is live, because a shared file has no banner. */
export function useOutdatedWarning(resource) {
  const { t } = useTranslation();
  const isLive = useConnectionStatus() === 'live' && resource.isCurrent;
  const time = useSavedTime(resource, useFormat().formatDateTime);
  return isLive ? null : t('reports.outdated', { time });
}
