export const colors = {
  primary: '#1A1C22',
  gradientEnd: '#5A5C6A',
  text: '#1A1C22',
  secondaryText: '#5A5C6A',
  placeholder: '#6B7280',
  onDark: '#FFFFFF',
  onDarkSecondary: '#D5D7DE',
  onDarkPositive: '#7EEBC0',
  onDarkNegative: '#FECACA',
  onDarkSurface: 'rgba(255, 255, 255, 0.14)',
  page: '#F3F4F6',
  card: '#FFFFFF',
  border: '#E5E7EB',
  strongBorder: '#C9CCD4',
  divider: '#EEF0F3',
  field: '#F8F9FA',
  selection: '#EAF1FE',
  viewfinder: '#23262E',
  backdrop: 'rgba(26, 28, 34, 0.55)',
  transparent: 'transparent',
  success: '#047857',
  warning: '#92400E',
  danger: '#B91C1C',
  info: '#1D4ED8',
};

/** Text on tint, for badges, icon boxes and notices. */
export const tones = {
  neutral: {color: '#374151', backgroundColor: colors.divider},
  success: {color: colors.success, backgroundColor: '#D1FAE5'},
  warning: {color: colors.warning, backgroundColor: '#FEF3C7'},
  danger: {color: colors.danger, backgroundColor: '#FEE2E2'},
  info: {color: colors.info, backgroundColor: '#DBEAFE'},
  onDark: {color: colors.onDark, backgroundColor: colors.onDarkSurface},
};

export const chartColors = {
  charcoal: '#1A1C22',
  blue: '#3B82F6',
  green: '#10B981',
  amber: '#F59E0B',
  red: '#EF4444',
  violet: '#8B5CF6',
  grey: '#B6BAC6',
};

const buildTextStyle = (weight, fontSize, lineHeight) => ({
  fontFamily: `Inter-${weight}`,
  fontSize,
  lineHeight,
});

export const typography = {
  display: buildTextStyle('Bold', 32, 38),
  title: buildTextStyle('Bold', 20, 26),
  strong: buildTextStyle('SemiBold', 15, 20),
  body: buildTextStyle('Regular', 15, 20),
  label: buildTextStyle('SemiBold', 13, 18),
  caption: buildTextStyle('Regular', 13, 18),
  badge: buildTextStyle('SemiBold', 12, 16),
};

export const spacing = {none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const radii = {field: 12, card: 16, tile: 20, sheet: 24, pill: 999};

export const sizes = {touchTarget: 48, tabletWidth: 768, readableWidth: 720};

export const surfaces = {
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  floating: {boxShadow: '0 6px 18px rgba(26, 28, 34, 0.28)'},
  readableColumn: {alignSelf: 'center', maxWidth: sizes.readableWidth, width: '100%'},
};
