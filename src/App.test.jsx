import {
  connectToServer,
  pressLabel,
  pressText,
  renderRoot,
  signIn,
  signOut,
  startCompanyServer,
} from '../dev/testing/nativeApp';
import notifee from '@notifee/react-native';
import NetInfo from '@react-native-community/netinfo';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {ITEM} from '../dev/testing/offlineDevice';
import {COMPANY_ID} from '../dev/testing/startStandInServer';
import {navigationRef} from './routes/navigationRef';

let server;

const remountRoot = () => {
  screen.unmount();
  renderRoot();
};

const openItem = async () => {
  await pressText('Inventory');
  await pressText(ITEM.name);
};

beforeAll(async () => {
  server = await startCompanyServer();
  renderRoot();
  await connectToServer(server.url);
  screen.unmount();
});

beforeEach(async () => {
  renderRoot();
  await signIn();
});

// Signing out stops the sync engine, which outlives the rendered tree.
afterEach(async () => {
  renderRoot();
  await signOut();
  screen.unmount();
});

afterAll(() => server.stopServer());

test('the entry point shows a synced item', async () => {
  await openItem();

  expect(await screen.findByLabelText('Move stock')).toBeOnTheScreen();
});

test('remounting the root starts no second sync engine', async () => {
  NetInfo.addEventListener.mockClear();

  remountRoot();
  await screen.findByLabelText('Sync status: Synced');

  expect(NetInfo.addEventListener).not.toHaveBeenCalled();
});

test('on iOS a sheet that replaces another is presented in a later commit', async () => {
  await pressText('Scan');
  await pressLabel('Choose from the list');
  await screen.findByText('Choose an item');

  fireEvent.press(screen.getAllByLabelText('Scan').at(-1));

  expect(screen.UNSAFE_getByType(Modal).props).toMatchObject({
    'aria-label': 'Scan',
    animationType: 'none',
    visible: false,
  });
  expect(await screen.findByLabelText('Barcode or SKU')).toBeOnTheScreen();
});

test('a notification that launched the app opens its record', async () => {
  const data = {companyId: COMPANY_ID, refType: 'item', refId: ITEM.id};
  jest
    .spyOn(notifee, 'getInitialNotification')
    .mockResolvedValueOnce({notification: {id: '1', data}});

  remountRoot();

  expect(await screen.findByLabelText('Move stock')).toBeOnTheScreen();
});

test('a sheet does not cover a screen that is pushed while it is open', async () => {
  await pressText('Scan');
  await pressLabel('Choose from the list');
  await screen.findByText('Choose an item');

  await act(async () => navigationRef.navigate('ItemDetail', {itemId: ITEM.id}));

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});
