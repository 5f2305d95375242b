const {expect} = require('@playwright/test');
const {sendRequest} = require('./CompanyApi');

/** Waits for a message from the development server to `recipient`, and returns its code. */
const readOneTimeCode = async recipient => {
  const listMessages = () =>
    sendRequest('GET', `/dev/messages?${new URLSearchParams({recipient})}`);
  await expect.poll(listMessages).not.toEqual([]);
  return (await listMessages()).at(-1).body.match(/\d{6}/)[0];
};

module.exports = {readOneTimeCode};
