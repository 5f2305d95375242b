// axe-core cannot measure text over the header's gradient, so this checks its lightest end.
import {colors} from '.';

const parseColor = hex => hex.match(/\w\w/g).map(channel => parseInt(channel, 16) / 255);

const calculateLuminance = channels => {
  const [red, green, blue] = channels.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const calculateContrast = (lighterHex, darkerHex) =>
  (calculateLuminance(parseColor(lighterHex)) + 0.05) /
  (calculateLuminance(parseColor(darkerHex)) + 0.05);

test.each(['onDark', 'onDarkSecondary', 'onDarkPositive', 'onDarkNegative'])(
  '%s has a contrast of at least 4.5 on the gradient',
  name => {
    expect(calculateContrast(colors[name], colors.gradientEnd)).toBeGreaterThanOrEqual(4.5);
  },
);
