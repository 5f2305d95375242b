import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {network} from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(),
}));

const reportStates = states => {
  const listener = jest.fn();
  network.subscribeToConnection(listener);
  states.forEach(state => NetInfo.addEventListener.mock.lastCall[0](state));
  return listener.mock.calls.flat();
};

test('a network without internet access counts as connected', () => {
  expect(reportStates([{type: 'wifi', isConnected: true, isInternetReachable: false}])).toEqual([
    true,
  ]);
});

test('a change of signal strength is not reported', () => {
  const states = [
    {type: 'wifi', isConnected: true, details: {strength: 90}},
    {type: 'wifi', isConnected: true, details: {strength: 40}},
    {type: 'none', isConnected: false},
  ];

  expect(reportStates(states)).toEqual([true, false]);
});

test('returning to the foreground reads the connection again', () => {
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;

  handleAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('the reachability probe is turned off', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
