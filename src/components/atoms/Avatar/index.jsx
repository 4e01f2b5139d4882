import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { createAuthHeaders } from '../../../api/client';
import { useServices, useSession } from '../../../hooks';
import { getInitials } from '../../../utils/text';
import { Text } from '../Text';
import useStyles from './styles';

/** A photo over initials, which stay visible while it loads or when there is none. */
export function Avatar({ name, photoUrl, size = 40, isSquare, isOnHeader }) {
  const styles = useStyles();
  const { apiUrl } = useServices().config;
  const token = useSession((session) => session.token);
  const source = useMemo(
    () => photoUrl && { uri: `${apiUrl}${photoUrl}`, headers: createAuthHeaders(token) },
    [apiUrl, photoUrl, token],
  );
  const dimensions = { width: size, height: size, borderRadius: size * (isSquare ? 0.3 : 0.5) };
  return (
    <View aria-hidden style={[styles.avatar, isOnHeader && styles.onHeader, dimensions]}>
      <Text
        variant="bodyStrong"
        color={isOnHeader ? 'brand' : 'primary'}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.6 }}
      >
        {getInitials(name)}
      </Text>
      {source ? (
        <Image
          testID="avatar-photo"
          source={source}
          recyclingKey={photoUrl}
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
