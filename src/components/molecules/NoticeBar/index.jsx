import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';
import { useAnnouncement } from '../../../hooks';
import { useRuntime } from '../../../runtime/RuntimeContext';
import useStyles from './styles';

const DURATION_MS = 5000;

export function NoticeBar() {
  const styles = useStyles();
  const { message, isVisible, hideNotice } = useStore(useRuntime().stores.notice);
  useAnnouncement(isVisible && message);
  return (
    <Snackbar
      key={message}
      visible={isVisible}
      duration={DURATION_MS}
      onDismiss={hideNotice}
      style={styles.bar}
    >
      {message}
    </Snackbar>
  );
}
