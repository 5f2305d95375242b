import * as Keychain from 'react-native-keychain';
import {tokenStore} from './tokenStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'aes-gcm'},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('an empty keychain reads as no tokens', async () => {
  Keychain.getGenericPassword.mockResolvedValue(false);

  expect(await tokenStore.readTokens()).toBeNull();
});

test('written tokens are read back', async () => {
  await tokenStore.writeTokens({access_token: 'a', refresh_token: 'r'});
  Keychain.getGenericPassword.mockResolvedValue({
    password: Keychain.setGenericPassword.mock.lastCall[1],
  });

  expect(await tokenStore.readTokens()).toEqual({access_token: 'a', refresh_token: 'r'});
});

test('tokens do not move to another device through a backup', async () => {
  await tokenStore.writeTokens({});

  expect(Keychain.setGenericPassword.mock.lastCall[2].accessible).toBe('this-device-only');
});
