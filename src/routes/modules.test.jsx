// With DEMO_SERVER_URL, the screens show that server's demo company. Otherwise most are empty.
import {
  connectToServer,
  renderRoot,
  signIn,
  signOut,
  startCompanyServer,
} from '../../dev/testing/nativeApp';
import {act, screen, waitFor} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {buildScreenParams} from '../../dev/testing/screenParams';
import {olderRecordsFetched} from '../redux/entitiesSlice';
import {generateId} from '../utils/ids';
import {MENUS, SCREENS} from './modules';
import {navigationRef} from './navigationRef';

const {DEMO_SERVER_URL} = process.env;
const ROUTE_TIMEOUT_MS = 10_000;

let server;

/** React Native cannot draw a string outside `<Text>`, although react-native-web can. */
const findBareStrings = node => {
  if (typeof node === 'string') {
    return [node];
  }
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(findBareStrings);
};

/** Mounts each route alone, and resolves to a description of each rendering error. */
const collectRenderErrors = async routes => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const errors = [];
  for (const route of routes) {
    await act(async () => navigationRef.reset({routes: [route]}));
    await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0), {
      interval: 10,
    });
    expect(navigationRef.getCurrentRoute().name).toBe(route.params.screen ?? route.name);
    const messages = [
      ...logError.mock.calls.map(callArguments => callArguments.join(' ')),
      ...findBareStrings(screen.toJSON()).map(text => `"${text}" is outside <Text>`),
    ];
    errors.push(...messages.map(message => `${navigationRef.getCurrentRoute().name}: ${message}`));
    logError.mockClear();
  }
  logError.mockRestore();
  return errors;
};

beforeAll(async () => {
  server = await startCompanyServer();
  renderRoot();
  await connectToServer(DEMO_SERVER_URL ?? server.url);
  await signIn();
  screen.unmount();
});

beforeEach(async () => {
  renderRoot();
  await screen.findByLabelText('Sync status: Synced');
});

afterAll(async () => {
  renderRoot();
  await signOut();
  screen.unmount();
  server.stopServer();
});

test('every tab mounts without a rendering error', async () => {
  const routes = MENUS.tabs.map(({name}) => ({name: 'Tabs', params: {screen: name}}));

  expect(await collectRenderErrors(routes)).toEqual([]);
});

test(
  'every screen mounts without a rendering error',
  async () => {
    const {entities} = screen.UNSAFE_getByType(Provider).props.store.getState();
    const routes = SCREENS.map(({name}) => ({name, params: buildScreenParams(name, entities)}));

    expect(await collectRenderErrors(routes)).toEqual([]);
  },
  SCREENS.length * ROUTE_TIMEOUT_MS,
);

test.each([
  ['BranchForm', 'branchId'],
  ['CustomFieldForm', 'customFieldId'],
  ['DocumentEditor', 'documentId'],
  ['FileRename', 'fileId'],
  ['ItemForm', 'itemId'],
])('%s says that the record of an unknown %s is gone', async (name, idParam) => {
  await act(async () => navigationRef.navigate(name, {[idParam]: generateId()}));

  expect(screen.getByText('No longer here')).toBeTruthy();
});

test('an edit form shows the values of a record that arrives after it opened', async () => {
  const {store} = screen.UNSAFE_getByType(Provider).props;
  const holiday = {id: generateId(), name: 'Uttarayan', date: '2027-01-14', branch_id: null};
  await act(async () => navigationRef.navigate('HolidayForm', {holidayId: holiday.id}));

  await act(async () =>
    store.dispatch(olderRecordsFetched({entity: 'holidays', records: [holiday]})),
  );

  expect(screen.getByDisplayValue('Uttarayan')).toBeTruthy();
});
