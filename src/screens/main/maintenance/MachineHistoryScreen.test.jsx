import '../../../../dev/testing/mockNativeModules';
import {fireEvent, render, screen} from '@testing-library/react-native';
import MachineHistoryScreen from './MachineHistoryScreen';
import {useMachineHistory} from './useMachineHistory';

jest.mock('react-redux', () => ({...jest.requireActual('react-redux'), useSelector: () => {}}));
jest.mock('../../../components/RecordList', () => () => null);
jest.mock('../../../components/Screen', () => require('react-native').View);
jest.mock('../../../components/requireRecord', () => ({requireRecord: component => component}));
jest.mock('../../../hooks/useOlderRecords', () => ({useOlderRecords: () => {}}));
jest.mock('./useMachineHistory');

const LOGS = [{id: 'oil-change'}];

const buildScreen = logs => {
  useMachineHistory.mockReturnValue({logs, breakdowns: []});
  return <MachineHistoryScreen route={{params: {machineId: 'lathe'}}} />;
};

const getTab = name => screen.getByRole('radio', {name});

test('opens on Maintenance when the machine has logs', () => {
  render(buildScreen(LOGS));

  expect(getTab('Maintenance')).toBeChecked();
});

test('opens on Breakdowns when the machine has no logs', () => {
  render(buildScreen([]));

  expect(getTab('Breakdowns')).toBeChecked();
});

test('selects Maintenance when the logs load after the screen has opened', () => {
  render(buildScreen([]));

  screen.rerender(buildScreen(LOGS));

  expect(getTab('Maintenance')).toBeChecked();
});

test("keeps the user's tab when the logs load", () => {
  render(buildScreen([]));
  fireEvent.press(getTab('Breakdowns'));

  screen.rerender(buildScreen(LOGS));

  expect(getTab('Breakdowns')).toBeChecked();
});
