const {expect} = require('@playwright/test');
const {sendRequest} = require('./CompanyApi');

/** Resolves to the e-mails and text messages that the development server has sent to `recipient`. */
const listSentMessages = recipient =>
  sendRequest('GET', `/dev/messages?${new URLSearchParams({recipient})}`);

/** Waits for a message to `recipient`, and returns the code in the latest one. */
const readOneTimeCode = async recipient => {
  await expect.poll(() => listSentMessages(recipient)).not.toEqual([]);
  return (await listSentMessages(recipient)).at(-1).body.match(/\d{6}/)[0];
};

module.exports = {listSentMessages, readOneTimeCode};
