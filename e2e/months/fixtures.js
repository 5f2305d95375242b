const {AppDriver} = require('../support/AppDriver');
const {expect, test: baseTest} = require('../support/fixtures');

const test = baseTest.extend({
  /** Opens a further device, with its own storage. The test fails if its app throws. */
  openDevice: async ({browser}, provide) => {
    const errors = [];
    const contexts = [];
    await provide(async contextOptions => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      context.on('weberror', webError => errors.push(webError.error().stack));
      return new AppDriver(await context.newPage());
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errors).toEqual([]);
  },
});

module.exports = {expect, test};
