import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createNetInfoConnectivity } from '../netInfoConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

function createConnectivity() {
  const addAppStateListener = jest.spyOn(AppState, 'addEventListener');
  const connectivity = createNetInfoConnectivity();
  const emitState = (NetInfo.addEventListener as jest.Mock).mock.lastCall[0];
  return { connectivity, emitState, emitAppState: addAppStateListener.mock.lastCall[1] };
}

test('notifies once per change, and counts an unknown state as online', () => {
  const { connectivity, emitState } = createConnectivity();
  const listener = jest.fn();
  connectivity.subscribe(listener);

  for (const isConnected of [true, false, false, null]) emitState({ isConnected });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('notices on return to the foreground a connection that came back in the background', () => {
  const { connectivity, emitState, emitAppState } = createConnectivity();
  emitState({ isConnected: false });
  jest.mocked(NetInfo.refresh).mockImplementation(async () => emitState({ isConnected: true }));

  emitAppState('active');

  expect(connectivity.isOnline()).toBe(true);
});
