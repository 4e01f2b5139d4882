import { View } from 'react-native';
import { Button } from '../../atoms/Button';
import { IconTile } from '../../atoms/IconTile';
import { Text } from '../../atoms/Text';
import useStyles from './styles';

/** An icon, one sentence and the next action. Each action holds the props of a `Button`. */
export function EmptyState({ icon, tone, title, message, action, secondaryAction, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.container, style]}>
      <IconTile icon={icon} tone={tone} size={84} />
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button variant="secondary" {...action} style={styles.action} />}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </View>
  );
}
