import { LinearGradient } from 'expo-linear-gradient';
import { useTheme } from '../../../theme';

const LOCATIONS = [0, 0.55, 1];

/** The header gradient. Horizontal ones can be stacked without a seam. */
export function Gradient({ isHorizontal, ...props }) {
  const { headerGradient } = useTheme().colors;
  return (
    <LinearGradient
      colors={headerGradient}
      locations={LOCATIONS}
      start={[0, 0]}
      end={[1, isHorizontal ? 0 : 1]}
      {...props}
    />
  );
}
