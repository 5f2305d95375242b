const {mkdir, writeFile} = require('node:fs/promises');
const path = require('node:path');
const {PHONE_VIEWPORT, ROOT_DIRECTORY, TABLET_VIEWPORT} = require('../config');

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'out/screenshots');
const HIDDEN_TOAST_CSS = '[data-testid=toastAnimatedContainer] {display: none}';
const SMALL_PHONE_VIEWPORT = {width: 360, height: 740};

const ALL_DISPLAYS = [
  {name: 'phone-360', viewport: SMALL_PHONE_VIEWPORT},
  {name: 'large-text', viewport: SMALL_PHONE_VIEWPORT, fontScale: 1.3},
  {
    name: 'tablet-portrait',
    viewport: {width: TABLET_VIEWPORT.height, height: TABLET_VIEWPORT.width},
  },
  {name: 'tablet-landscape', viewport: TABLET_VIEWPORT},
  {name: 'phone-390', viewport: PHONE_VIEWPORT},
];
const DISPLAYS = ALL_DISPLAYS.filter(({name}) => name.match(process.env.DISPLAYS ?? ''));

/** Captures a screen on each display, and collects the defects that it finds there. */
class ScreenRecorder {
  constructor(page, inspector) {
    this.page = page;
    this.inspector = inspector;
    this.defects = [];
  }

  async applyDisplay({viewport, fontScale = 1}) {
    await this.page.setViewportSize(viewport);
    await this.page.evaluate(scale => window.dhuriPreview.setFontScale(scale), fontScale);
    await this.inspector.waitUntilStable();
  }

  // page.screenshot offers no fast PNG encoding, and takes several times as long.
  async saveScreenshot(filePath) {
    this.session ??= await this.page.context().newCDPSession(this.page);
    const {data} = await this.session.send('Page.captureScreenshot', {optimizeForSpeed: true});
    await mkdir(path.dirname(filePath), {recursive: true});
    await writeFile(filePath, data, 'base64');
  }

  /** Writes out/screenshots/<display>/<name>.png for each display that matches `displayPattern`. */
  async captureDisplays(name, displayPattern = '') {
    const originalViewport = this.page.viewportSize();
    const toastStyle = await this.page.addStyleTag({content: HIDDEN_TOAST_CSS});
    await this.inspector.waitUntilStable();
    this.addDefects(name, await this.inspector.findAccessibilityDefects());
    for (const display of DISPLAYS.filter(other => other.name.match(displayPattern))) {
      await this.applyDisplay(display);
      await this.saveScreenshot(path.join(OUTPUT_DIRECTORY, display.name, `${name}.png`));
      this.addDefects(`${display.name}/${name}`, await this.inspector.findLayoutDefects());
    }
    await toastStyle.evaluate(element => element.remove());
    await this.applyDisplay({viewport: originalViewport});
  }

  addDefects(name, defects) {
    for (const defect of defects) {
      this.defects.push(`${name}: ${defect}`);
      // A test can run for minutes before it fails.
      console.log(this.defects.at(-1));
    }
  }
}

module.exports = {SMALL_PHONE_VIEWPORT, ScreenRecorder};
