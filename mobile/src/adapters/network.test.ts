import { addEventListener, configure } from '@react-native-community/netinfo';

import { deviceNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  deviceNetwork.onConnectivityChange(listener);

  addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});

it("switches off the library's requests to a third party", () => {
  deviceNetwork.onConnectivityChange(jest.fn());

  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
