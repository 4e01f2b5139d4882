import { addEventListener, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { network } from './deviceState';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  refresh: jest.fn(),
}));

test('treats an unknown network state as online', () => {
  const listener = jest.fn();
  network.subscribe(listener);

  addEventListener.mock.lastCall[0]({ isConnected: null });

  expect(listener).toHaveBeenCalledWith(true);
});

test('reads the network state again when the app returns to the foreground', () => {
  network.subscribe(jest.fn());
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;

  handleAppState('active');

  expect(refresh).toHaveBeenCalledTimes(1);
});
