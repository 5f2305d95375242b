// Every registered screen in every state that applies to it. SCREENS, a regular expression, limits
// the run to the matching screens.
const {randomUUID} = require('node:crypto');
const {API_URL, TABLET_VIEWPORT, isApiUrl} = require('../support/config');
const fixtures = require('../support/fixtures');
const {signInWithExtremeValues} = require('../support/screens/extremeValues');
const {queueOperationOnAllRecords} = require('../support/screens/pendingOperation');
const {listRoutes, openRoute} = require('../support/screens/routes');

const {expect} = fixtures;

const CRASH_TEXT = 'This screen could not be shown';
const GONE_TEXT = 'No longer here';
const NOT_PERMITTED_TEXT = 'Your role does not include this';
// FlashList positions each row's cell absolutely.
const LIST_CELL_SELECTOR = '[style*="position: absolute"][style*="width"]';

/** Matches what a screen asks of the server, and not the sync engine's requests. */
const isQueryUrl = url =>
  isApiUrl(url) && !/^\/(auth(?!\/sessions)|health|ops|sync)\b/.test(url.pathname);

const listIdParams = ({params = {}}) => Object.keys(params).filter(key => key.endsWith('Id'));

const isVariant = ({title, screen}) => Boolean(screen) && title !== screen;

const excludeVariants = routes => routes.filter(route => !isVariant(route));

const excludeForms = routes => excludeVariants(routes).filter(({title}) => !title.endsWith('Form'));

const test = fixtures.test.extend({
  demoOwner: async ({signInToDemo}, provide) => provide(await signInToDemo()),

  routes: async ({page, demoOwner}, provide) => {
    const routes = await listRoutes(page, demoOwner);
    await provide(routes.filter(({title}) => title.match(process.env.SCREENS ?? '')));
  },

  /** Opens each of `routes`, checks that it renders, and calls `visit(route)`. */
  visitRoutes: ({app, page, inspector}, provide) =>
    provide(async (routes, visit) => {
      for (const route of routes) {
        await test.step(
          route.title,
          async () => {
            await openRoute(page, route);
            await inspector.waitUntilStable();
            expect.soft(await app.isTextVisible(CRASH_TEXT), `${route.title} throws`).toBe(false);
            await visit(route);
          },
          {timeout: 120_000},
        );
      }
    }),
});

// Each step has its own timeout.
test.describe.configure({timeout: 0});

test('content', async ({app, routes, visitRoutes, recorder}) => {
  await visitRoutes(routes, async ({title}) => {
    expect.soft(await app.isTextVisible(GONE_TEXT), `${title} lacks sample params`).toBe(false);
    await recorder.captureDisplays(`content/${title}`);
  });
});

test('long names and large amounts', async ({
  app,
  page,
  demoOwner,
  routes,
  visitRoutes,
  recorder,
}) => {
  await signInWithExtremeValues(app, demoOwner);

  await visitRoutes(routes, async ({title}) => {
    if (await app.isTextVisible(/Siddhivinayak|99,99| Cr\b/)) {
      await recorder.captureDisplays(`long/${title}`);
    }
  });
  await page.unrouteAll({behavior: 'ignoreErrors'});
});

test('selected row on a tablet', async ({app, page, routes, visitRoutes, recorder}) => {
  await page.setViewportSize(TABLET_VIEWPORT);

  await visitRoutes(excludeForms(routes), async ({title}) => {
    const firstRow = app.topLayer.locator(LIST_CELL_SELECTOR).getByRole('button').first();
    if ((await app.isTextVisible('Nothing selected')) && (await firstRow.isVisible())) {
      await firstRow.click();
      await recorder.captureDisplays(`selected/${title}`, /tablet/);
    }
  });
});

test('empty', async ({app, owner, routes, visitRoutes, recorder}) => {
  const routesWithoutRecord = excludeForms(routes).filter(
    route => listIdParams(route).length === 0,
  );
  const unfilteredReports = routes.filter(
    route => route.screen === 'Report' && isVariant(route) && !route.params.filters,
  );
  await app.clearAppData();
  await app.signIn(owner.email);

  await visitRoutes([...routesWithoutRecord, ...unfilteredReports], ({title}) =>
    recorder.captureDisplays(`empty/${title}`),
  );
});

test('no search result', async ({app, routes, visitRoutes, recorder}) => {
  await visitRoutes(excludeForms(routes), async ({title}) => {
    if (await app.topLayer.getByRole('searchbox').first().isVisible()) {
      await app.fillSearch('zzzz');
      await expect.soft(app.getText('Nothing matches'), title).toBeVisible();
      await recorder.captureDisplays(`no-match/${title}`);
    }
  });
});

const SERVER_ERROR = {code: 'internal_error', message: 'Something went wrong on the server.'};

test('first load, error and offline, of each screen that sends a query', async ({
  app,
  page,
  inspector,
  routes,
  visitRoutes,
  recorder,
}) => {
  const queryHandlers = {
    loading: query => inspector.ignoreRequest(query.request()),
    error: query => query.fulfill({status: 500, json: SERVER_ERROR}),
    offline: query => query.abort('internetdisconnected'),
  };
  const queryingRoutes = [];
  let currentState = 'error';
  let hasSentQuery = false;
  await page.route(isQueryUrl, query => {
    hasSentQuery = true;
    return queryHandlers[currentState](query);
  });

  const captureOffline = async suffix => {
    await app.setOffline(true);
    await visitRoutes(queryingRoutes, ({title}) =>
      recorder.captureDisplays(`offline/${title}${suffix}`),
    );
    await app.setOffline(false);
  };

  await visitRoutes(excludeVariants(routes), async route => {
    if (hasSentQuery) {
      queryingRoutes.push(route);
      for (currentState of ['loading', 'error']) {
        await openRoute(page, route);
        await recorder.captureDisplays(`${currentState}/${route.title}`);
      }
    }
    hasSentQuery = false;
  });
  currentState = 'offline';
  await captureOffline('');
  await page.unroute(isQueryUrl);
  // An online visit stores each result.
  await visitRoutes(queryingRoutes, () => inspector.waitUntilStable());
  await captureOffline('.stored');
});

test('offline tabs', async ({app, routes, visitRoutes, recorder}) => {
  await app.setOffline(true);
  await app.expectSyncStatus('Offline');

  await visitRoutes(
    routes.filter(route => route.tab),
    ({title}) => recorder.captureDisplays(`offline/${title}`),
  );
});

const REJECTION = {code: 'insufficient_stock', message: 'Not enough stock. Main store has 2 pcs.'};
const SYNC_STATES = [
  {
    state: 'waiting',
    status: 'Offline · 1',
    text: /waiting to sync|^Saved on this phone$/i,
    handlePush: push => push.abort(),
  },
  {
    state: 'failed',
    status: '1 failed',
    text: /did not sync|^Needs your attention$/i,
    handlePush: push => push.fulfill({status: 409, json: REJECTION}),
  },
];

for (const {state, status, text, handlePush} of SYNC_STATES) {
  test(`${state} to sync`, async ({app, page, demoOwner, routes, visitRoutes, recorder}) => {
    await page.route(`${API_URL}/ops`, handlePush);
    await queueOperationOnAllRecords(page, demoOwner);
    await app.expectSyncStatus(status);

    await visitRoutes(excludeForms(routes), async ({title, tab}) => {
      if (tab || (await app.isTextVisible(text))) {
        await recorder.captureDisplays(`${state}/${title}`);
      }
    });
  });
}

test('record gone', async ({app, routes, visitRoutes, recorder}) => {
  const routesOfUnknownRecords = routes
    .filter(route => listIdParams(route).length > 0)
    .map(route => {
      const unknownIds = Object.fromEntries(listIdParams(route).map(key => [key, randomUUID()]));
      return {...route, params: {...route.params, ...unknownIds}};
    });

  await visitRoutes(routesOfUnknownRecords, async ({title}) => {
    expect
      .soft(await app.isTextVisible(GONE_TEXT), `${title} reports its record as gone`)
      .toBe(true);
    await recorder.captureDisplays(`gone/${title}`);
  });
});

test('not permitted', async ({app, owner, routes, visitRoutes, recorder}) => {
  const role = await owner.post('/roles', {name: 'Visitor', permissions: []});
  const visitor = await owner.addUser('employee');
  await owner.patch(`/users/${visitor.userId}`, {role_ids: [role.id]});
  await app.clearAppData();
  await app.signIn(visitor.email);

  await visitRoutes(
    excludeVariants(routes).filter(route => route.permissions),
    async ({title}) => {
      expect.soft(await app.isTextVisible(NOT_PERMITTED_TEXT), `${title} is guarded`).toBe(true);
    },
  );
  // The guard replaces the whole screen, so one picture stands for all.
  await recorder.captureDisplays('not-permitted/ScreenGuard');
});
