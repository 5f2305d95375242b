// Stands in for the phone's font size setting, which enlarges text and leaves icons as they are.
// preview.css applies the custom properties, so the styles that React manages stay untouched.
import {Dimensions} from 'react-native';

const TEXT_SELECTOR = '[dir=auto]:not([style*=MaterialDesignIcons]), [dir=auto] span';
// Glyph widths are rounded to pixels, so they do not shrink in exact proportion.
const FITTED_WIDTH_FRACTION = 0.95;

let currentScale = 1;

const scaleText = () => {
  const elements = [...document.querySelectorAll(TEXT_SELECTOR)];
  elements.forEach(element => element.style.removeProperty('--font-scale'));
  if (currentScale === 1) {
    return;
  }
  const fonts = elements.map(element => {
    const {fontSize, lineHeight} = getComputedStyle(element);
    return {fontSize, lineHeight};
  });
  elements.forEach(({style}, index) => {
    style.setProperty('--font-size', fonts[index].fontSize);
    style.setProperty('--line-height', fonts[index].lineHeight);
    style.setProperty('--font-scale', currentScale);
  });
  // react-native-web ignores adjustsFontSizeToFit. This shrinks no further than the unscaled size.
  for (const element of document.querySelectorAll('[data-testid=fitted-text]')) {
    if (element.scrollWidth > element.clientWidth) {
      const fittingScale =
        (currentScale * FITTED_WIDTH_FRACTION * element.clientWidth) / element.scrollWidth;
      element.style.setProperty('--font-scale', Math.max(fittingScale, 1));
    }
  }
};

const observer = new MutationObserver(scaleText);

// react-native-web always reports a scale of 1. This listener runs before those of the app.
Dimensions.addEventListener('change', dimensions => (dimensions.window.fontScale = currentScale));

export const setFontScale = async scale => {
  if (scale === currentScale) {
    return;
  }
  currentScale = scale;
  observer.disconnect();
  window.visualViewport.dispatchEvent(new Event('resize'));
  await new Promise(requestAnimationFrame);
  scaleText();
  if (scale !== 1) {
    observer.observe(document.body, {childList: true, subtree: true});
  }
};
