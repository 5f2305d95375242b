import '../dev/testing/mockNativeModules';
import NetInfo from '@react-native-community/netinfo';
import {act, configure, fireEvent, render, screen} from '@testing-library/react-native';
import {AppRegistry, Modal} from 'react-native';
import {BRANCH, COMPANY, ITEM, STORE} from '../dev/testing/documentState';
import {COMPANY_ID, startStandInServer} from '../dev/testing/startStandInServer';
import {MENUS, SCREENS} from './routes/modules';

jest.spyOn(AppRegistry, 'registerComponent');
require('../index');

const [, getRootComponent] = AppRegistry.registerComponent.mock.lastCall;
const Root = getRootComponent();

// React Native loads its components on first use, so a cold transform cache slows the first test.
jest.setTimeout(180_000);
configure({asyncUtilTimeout: 20_000});

let server;

// The handler's promise is not awaited, because it can wait for the answer to a dialog.
const pressLastElement = elements =>
  act(async () => {
    fireEvent.press(elements.at(-1));
  });

const pressText = async text => pressLastElement(await screen.findAllByText(text));

const pressLabel = async label => pressLastElement(await screen.findAllByLabelText(label));

const fillField = async (label, text) => {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
};

const connectToServer = async () => {
  await fillField('Server address', server.url);
  await pressLabel('Connect');
  await pressLabel('Continue');
  await screen.findByLabelText('Phone or e-mail');
};

const signIn = async () => {
  await fillField('Phone or e-mail', 'owner@dhuri.test');
  await fillField('Password', 'test-password');
  await pressLabel('Sign in');
  await screen.findByLabelText('Sync status: Synced');
};

const signOut = async () => {
  await pressText('More');
  await pressText('My account');
  await pressText('Sign out');
  await screen.findByText('Sign out?');
  await pressLabel('Sign out');
  await screen.findByLabelText('Phone or e-mail');
};

const remountRoot = () => {
  screen.unmount();
  render(<Root />);
};

const openItem = async () => {
  await pressText('Inventory');
  await pressText(ITEM.name);
};

beforeAll(async () => {
  server = await startStandInServer();
  server.permissions = [...SCREENS, ...Object.values(MENUS).flat()].flatMap(
    entry => entry.permissions ?? [],
  );
  server.recordsByEntity = {
    companies: [{...COMPANY, id: COMPANY_ID, valuation: 'fifo'}],
    branches: [BRANCH],
    locations: [STORE],
    items: [{...ITEM, sku: 'BO-6204'}],
  };
  render(<Root />);
  await connectToServer();
  screen.unmount();
});

beforeEach(async () => {
  render(<Root />);
  await signIn();
});

// Signing out stops the sync engine, which outlives the rendered tree.
afterEach(async () => {
  render(<Root />);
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
