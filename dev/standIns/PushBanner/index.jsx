import Constants from 'expo-constants';
import { useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card, IconButton, ListRow } from '../../../src/components';
import useStyles from './styles';

const VISIBLE_DURATION_MS = 10_000;
const RECONNECT_DELAY_MS = 1000;

/** Calls `listener` with each Gorush notification from the relay stand-in, until it is stopped. */
function subscribeToRelay(url, listener) {
  let socket;
  let reconnectTimer;
  function connect() {
    socket = new WebSocket(url);
    socket.onmessage = ({ data }) => listener(JSON.parse(data));
    socket.onclose = () => {
      reconnectTimer = setTimeout(connect, RECONNECT_DELAY_MS);
    };
  }
  connect();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
}

/** Shows the pushes that the server sends to the fake gateway's token, as the phone would. */
export function PushBanner({ pushGateway }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [notification, setNotification] = useState(null);

  useEffect(() => {
    const { pushRelayUrl } = Constants.expoConfig.extra;
    if (!pushRelayUrl) return undefined;
    return subscribeToRelay(pushRelayUrl, (received) => {
      if (received.tokens.includes(pushGateway.deviceToken.token)) setNotification(received);
    });
  }, [pushGateway]);

  useEffect(() => {
    const timer = setTimeout(() => setNotification(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification) return null;
  const { title, message, data } = notification;
  return (
    <Card isList style={[styles.banner, { marginTop: top }]}>
      <ListRow
        icon="notifications"
        title={title}
        subtitle={message}
        aria-label={`Notification: ${title}. ${message}`}
        style={styles.row}
        onPress={() => {
          setNotification(null);
          pushGateway.fireTap(data);
        }}
      />
      <IconButton icon="close" label="Hide banner" onPress={() => setNotification(null)} />
    </Card>
  );
}
