import { View } from 'react-native';
import { Button } from '../../atoms/Button';
import { Text } from '../../atoms/Text';
import useStyles from './styles';

/** A question followed by the link that answers it. */
export function LinkPrompt({ question, label, onPress }) {
  const styles = useStyles();
  return (
    <View style={styles.prompt}>
      <Text color="textSecondary" align="center">
        {question}
      </Text>
      <Button variant="text" label={label} onPress={onPress} />
    </View>
  );
}
