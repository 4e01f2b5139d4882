import { render } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { StaleTheme } from '../../src/components';

/** Renders one component in the app's theme, on a screen of this `width` and `fontScale`. */
export function renderInWindow(element, { width, fontScale = 1 }) {
  Dimensions.set({ window: { width, height: 844, scale: 2, fontScale } });
  render(<StaleTheme isStale={false}>{element}</StaleTheme>);
}
