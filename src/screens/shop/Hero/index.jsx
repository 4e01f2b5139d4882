import { View } from 'react-native';
import { Gradient, HeaderFigure, StatStrip } from '../../../components';
import useStyles from './styles';

/**
 * Continues a horizontal `Header` with a main figure and a strip of `stats`. It scrolls away with
 * the content, which leaves room on a small screen and with large text.
 */
export function Hero({ stats, trailing, ...figureProps }) {
  const styles = useStyles();
  return (
    <View>
      <Gradient isHorizontal style={styles.gradient}>
        <View style={styles.figure}>
          <HeaderFigure {...figureProps} />
        </View>
        {trailing}
      </Gradient>
      <StatStrip stats={stats} style={styles.stats} />
    </View>
  );
}
