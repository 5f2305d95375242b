// Stands in for the phone's font size setting, which enlarges text and leaves icons as they are.
import {Dimensions} from 'react-native';

const TEXT_SELECTOR = '[dir=auto]:not([style*=MaterialDesignIcons]), [dir=auto] span';

// A filling animation overrides styles without touching the attributes that React manages.
let animations = [];
let currentScale = 1;

const scaleText = () => {
  animations.forEach(animation => animation.cancel());
  const elements = currentScale === 1 ? [] : [...document.querySelectorAll(TEXT_SELECTOR)];
  const keyframes = elements.map(element => {
    const {fontSize, lineHeight} = getComputedStyle(element);
    const scaleLength = length => length.replace(/[\d.]+/, pixels => pixels * currentScale);
    return {fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight)};
  });
  animations = elements.map((element, index) => element.animate(keyframes[index], {fill: 'both'}));
};

const observer = new MutationObserver(scaleText);

// react-native-web always reports a scale of 1. This listener runs before those of the app.
Dimensions.addEventListener('change', dimensions => (dimensions.window.fontScale = currentScale));

export const setFontScale = scale => {
  if (scale === currentScale) {
    return;
  }
  currentScale = scale;
  window.visualViewport.dispatchEvent(new Event('resize'));
  scaleText();
  observer.disconnect();
  if (scale !== 1) {
    observer.observe(document.body, {childList: true, subtree: true});
  }
};
