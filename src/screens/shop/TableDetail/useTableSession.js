import { useState } from 'react';
import { getTableDetailResource } from '../../../api/tables';
import { useResource } from '../../../hooks';

/**
 * Loads a session. Given only `tableId`, it follows the first session seen at that table, so that
 * the screen can say that it was paid instead of switching to the next guests.
 */
export function useTableSession({ shopId, tableId, sessionId: initialSessionId }) {
  const [sessionId, setSessionId] = useState(initialSessionId);
  const resource = useResource(getTableDetailResource(shopId, { tableId, sessionId }), {
    keepsPreviousData: true,
  });
  const { data, isCurrent } = resource;
  if (!sessionId && isCurrent && data.sessionId) setSessionId(data.sessionId);

  const [wasOpen, setWasOpen] = useState(false);
  if (!wasOpen && isCurrent && data.isOpen) setWasOpen(true);

  return { resource, wasOpen };
}
