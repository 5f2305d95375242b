import * as Keychain from 'react-native-keychain';

const SERVICE = 'com.dhuri.erp.tokens';

export const tokenStore = {
  async readTokens() {
    const credentials = await Keychain.getGenericPassword({service: SERVICE});
    return credentials ? JSON.parse(credentials.password) : null;
  },

  async writeTokens(tokens) {
    await Keychain.setGenericPassword('tokens', JSON.stringify(tokens), {
      service: SERVICE,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clearTokens() {
    await Keychain.resetGenericPassword({service: SERVICE});
  },
};
