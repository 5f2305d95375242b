const {fetchSampleParams} = require('./sampleParams');

const buildTabsRoute = tabRoute => ({key: 'Tabs', name: 'Tabs', state: {routes: [tabRoute]}});

/**
 * Returns `{title, tab or screen, params, permissions}` for each tab, tab section and screen that
 * src/routes/modules.js registers. `api` is the demo company's owner.
 */
const listRoutes = async (page, api) => {
  const sampleParams = await fetchSampleParams(api, (await api.pullRecords()).records);
  const {screens, tabs} = await page.evaluate(() => window.dhuriPreview.describeRoutes());

  const tabRoutes = tabs.flatMap(({name, sectionKeys}) =>
    sectionKeys.length > 0
      ? sectionKeys.map(section => ({title: `${name}.${section}`, tab: name, params: {section}}))
      : {title: name, tab: name},
  );
  const screenRoutes = screens.flatMap(({name, permissions}) => {
    const variants = Object.keys(sampleParams).filter(title => title.startsWith(`${name}.`));
    return [name, ...variants].map(title => ({
      title,
      screen: name,
      params: sampleParams[title],
      permissions,
    }));
  });
  return [...tabRoutes, ...screenRoutes];
};

/** Mounts `route` anew. A screen lies over More, which sends no request, and whose key keeps it mounted. */
const openRoute = async (page, {tab, screen, params}) => {
  const routes = tab
    ? [buildTabsRoute({name: tab, params})]
    : [buildTabsRoute({key: 'More', name: 'More'}), {name: screen, params}];
  await page.evaluate(state => window.dhuriPreview.navigationRef.resetRoot(state), {
    index: routes.length - 1,
    routes,
  });
  await page.waitForFunction(
    name => window.dhuriPreview.navigationRef.getCurrentRoute().name === name,
    tab ?? screen,
  );
};

module.exports = {listRoutes, openRoute};
