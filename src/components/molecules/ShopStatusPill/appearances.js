/** The tone and icon of each state from `getSyncState`. */
export const SHOP_STATE_APPEARANCES = {
  online: { tone: 'success', icon: 'ellipse' },
  syncing: { tone: 'primary', icon: 'sync-outline' },
  offline: { tone: 'neutral', icon: 'cloud-offline' },
  waiting: { tone: 'neutral', icon: 'hourglass-outline' },
};
