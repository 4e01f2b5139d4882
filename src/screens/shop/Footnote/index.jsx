import { Text } from '../../../components';
import useStyles from './styles';

export function Footnote({ style, children }) {
  const styles = useStyles();
  return (
    <Text variant="caption" color="textSecondary" align="center" style={[styles.note, style]}>
      {children}
    </Text>
  );
}
