// Drives the app's entry point under React Native's renderer. Import this before the app's modules.
import './mockNativeModules';
import {act, configure, fireEvent, render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';
import {MENUS, SCREENS} from '../../src/routes/modules';
import logins from '../logins.json';
import {COMPANY_RECORDS} from './companyRecords';
import {startStandInServer} from './startStandInServer';

jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');

const [, getRootComponent] = AppRegistry.registerComponent.mock.lastCall;
const Root = getRootComponent();

// React Native loads its components on first use, so a cold transform cache slows the first test.
jest.setTimeout(180_000);
configure({asyncUtilTimeout: 20_000});

// The sync engine updates the store whenever a response arrives, which act() cannot enclose.
beforeAll(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

export const renderRoot = () => render(<Root />);

// The handler's promise is not awaited, because it can wait for the answer to a dialog.
const pressLastElement = elements =>
  act(async () => {
    fireEvent.press(elements.at(-1));
  });

export const pressText = async text => pressLastElement(await screen.findAllByText(text));

export const pressLabel = async label => pressLastElement(await screen.findAllByLabelText(label));

const fillField = async (label, text) => {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
};

export const connectToServer = async serverUrl => {
  await fillField('Server address', serverUrl);
  await pressLabel('Connect');
  await pressLabel('Continue');
  await screen.findByLabelText('Phone or e-mail');
};

export const signIn = async () => {
  await fillField('Phone or e-mail', 'owner@dhuri.test');
  await fillField('Password', logins.password);
  await pressLabel('Sign in');
  await screen.findByLabelText('Sync status: Synced');
};

export const signOut = async () => {
  await pressText('More');
  await pressText('My account');
  await pressText('Sign out');
  await screen.findByText('Sign out?');
  await pressLabel('Sign out');
  await screen.findByLabelText('Phone or e-mail');
};

/** Starts a stand-in server with `COMPANY_RECORDS`, whose user has every permission. */
export const startCompanyServer = async () => {
  const server = await startStandInServer();
  server.permissions = [...SCREENS, ...Object.values(MENUS).flat()].flatMap(
    entry => entry.permissions ?? [],
  );
  server.recordsByEntity = COMPANY_RECORDS;
  return server;
};
