const axe = require('axe-core');
const {sizes} = require('../../../src/theme');
const {API_URL} = require('../config');
const {findLayoutDefects} = require('./findLayoutDefects');

const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
  // A phone scrolls by touch, and its screen reader scrolls without a focusable child.
  rules: {'scrollable-region-focusable': {enabled: false}},
  resultTypes: ['violations'],
  selectors: false,
  elementRef: true,
};
const STABLE_FRAME_COUNT = 3;

/** Checks the accessibility and the layout of whatever an AppDriver shows. */
class ScreenInspector {
  constructor(app) {
    this.app = app;
    this.pendingRequests = new Set();
    app.page.on('request', request => {
      if (request.url().startsWith(API_URL) && !request.url().includes('/events')) {
        this.pendingRequests.add(request);
      }
    });
    app.page.on('requestfinished', request => this.ignoreRequest(request));
    app.page.on('requestfailed', request => this.ignoreRequest(request));
    app.page.on('domcontentloaded', () => this.pendingRequests.clear());
  }

  /** Stops `waitUntilStable` from waiting for the response to `request`. */
  ignoreRequest(request) {
    this.pendingRequests.delete(request);
  }

  /** Waits until no request is pending and the page has not changed for a few frames. */
  async waitUntilStable() {
    let hadPendingRequest;
    do {
      hadPendingRequest = this.pendingRequests.size > 0;
      await this.app.page.evaluate(async frameCount => {
        await document.fonts.ready;
        let remainingCount = frameCount;
        const observer = new MutationObserver(() => (remainingCount = frameCount));
        observer.observe(document.body, {subtree: true, childList: true, attributes: true});
        while (remainingCount-- > 0) {
          await new Promise(requestAnimationFrame);
        }
        observer.disconnect();
        const finiteAnimations = document
          .getAnimations()
          .filter(animation => animation.effect.getTiming().iterations !== Infinity);
        await Promise.allSettled(finiteAnimations.map(animation => animation.finished));
      }, STABLE_FRAME_COUNT);
    } while (hadPendingRequest || this.pendingRequests.size > 0);
  }

  findLayoutDefects() {
    return this.app.topLayer.evaluate(findLayoutDefects, {minTargetSize: sizes.touchTarget});
  }

  /** Returns axe-core's WCAG violations: roles, labels and contrast. */
  async findAccessibilityDefects() {
    if (await this.app.page.evaluate(() => !window.axe)) {
      await this.app.page.addScriptTag({content: axe.source});
    }
    return this.app.topLayer.evaluate(async (root, options) => {
      const {violations} = await window.axe.run(root, options);
      // These show an abbreviation, such as "P", that their label spells out.
      const isExempt = (id, element) =>
        id === 'label-content-name-mismatch' &&
        element.matches('[data-testid=calendar-day], [data-testid=timeline-bar]');
      return violations.flatMap(({id, nodes}) =>
        nodes
          .filter(({element}) => !isExempt(id, element))
          .map(({element, html, any, all, none}) => {
            const name = element.ariaLabel || element.textContent || html;
            return `${id}: "${name.slice(0, 70)}" ${[...any, ...all, ...none][0].message}`;
          }),
      );
    }, AXE_OPTIONS);
  }
}

module.exports = {ScreenInspector};
