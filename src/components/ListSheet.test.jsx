import '../../dev/testing/mockNativeModules';
import {NavigationContainer} from '@react-navigation/native';
import {render, screen} from '@testing-library/react-native';
import ListSheet from './ListSheet';
import Text from './Text';

jest.useFakeTimers();
jest.mock('../hooks/useSyncRefresh', () => ({useSyncRefresh: () => ({})}));

const renderSheet = async recordCount => {
  render(
    <ListSheet
      title="Jobs"
      records={Array.from({length: recordCount}, (_, index) => ({id: String(index + 1)}))}
      renderRow={({id}) => <Text>Job {id}</Text>}
      empty={{icon: 'calendar-check-outline', title: 'No jobs', message: 'Move a job here.'}}
    />,
    {wrapper: NavigationContainer},
  );
  await screen.findByText('Jobs');
};

test('a short list renders every row', async () => {
  await renderSheet(3);

  expect(screen.getAllByText(/^Job \d+$/)).toHaveLength(3);
});

test('a long list renders only its first rows', async () => {
  await renderSheet(500);

  expect(await screen.findByText('Job 1')).toBeTruthy();
  expect(screen.queryByText('Job 500')).toBeNull();
});

test('an empty list renders its empty state', async () => {
  await renderSheet(0);

  expect(screen.getByText('No jobs')).toBeTruthy();
});
