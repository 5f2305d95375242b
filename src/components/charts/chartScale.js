const TARGET_STEP_COUNT = 3;
const STEP_FACTORS = [1, 2, 5, 10];

/**
 * Returns an axis that spans `values` and zero: its round `ticks`, and `getOffset(value)`, the
 * distance from the top of a plot of `height`.
 */
export const buildChartScale = (values, height) => {
  const minValue = Math.min(0, ...values);
  const maxValue = Math.max(0, ...values);
  const roughStep = Math.max((maxValue - minValue) / TARGET_STEP_COUNT, 1);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * STEP_FACTORS.find(factor => factor * magnitude >= roughStep * 0.75);
  const firstIndex = Math.floor(minValue / step);
  const lastIndex = Math.max(Math.ceil(maxValue / step), firstIndex + 1);
  const stepCount = lastIndex - firstIndex;
  return {
    ticks: Array.from({length: stepCount + 1}, (_, index) => (firstIndex + index) * step),
    getOffset: value => ((lastIndex - value / step) / stepCount) * height,
  };
};
