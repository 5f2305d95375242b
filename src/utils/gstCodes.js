// Code lists that the GST portal defines.

export const EXPORT_STATE_CODE = '96';

export const STATE_NAMES = {
  '01': 'Jammu and Kashmir',
  '02': 'Himachal Pradesh',
  '03': 'Punjab',
  '04': 'Chandigarh',
  '05': 'Uttarakhand',
  '06': 'Haryana',
  '07': 'Delhi',
  '08': 'Rajasthan',
  '09': 'Uttar Pradesh',
  10: 'Bihar',
  11: 'Sikkim',
  12: 'Arunachal Pradesh',
  13: 'Nagaland',
  14: 'Manipur',
  15: 'Mizoram',
  16: 'Tripura',
  17: 'Meghalaya',
  18: 'Assam',
  19: 'West Bengal',
  20: 'Jharkhand',
  21: 'Odisha',
  22: 'Chhattisgarh',
  23: 'Madhya Pradesh',
  24: 'Gujarat',
  26: 'Dadra and Nagar Haveli and Daman and Diu',
  27: 'Maharashtra',
  29: 'Karnataka',
  30: 'Goa',
  31: 'Lakshadweep',
  32: 'Kerala',
  33: 'Tamil Nadu',
  34: 'Puducherry',
  35: 'Andaman and Nicobar Islands',
  36: 'Telangana',
  37: 'Andhra Pradesh',
  38: 'Ladakh',
  96: 'Other Countries',
  97: 'Other Territory',
};

export const STATE_OPTIONS = Object.entries(STATE_NAMES)
  .sort(([, first], [, second]) => first.localeCompare(second))
  .map(([value, name]) => ({value, label: `${value} ${name}`}));

const GST_RATES = ['0', '0.1', '0.25', '1', '1.5', '3', '5', '6', '7.5', '12', '18', '28', '40'];

export const GST_RATE_OPTIONS = GST_RATES.map(value => ({value, label: `${value}%`}));

/** Unit quantity codes (UQC), the commonest first. */
export const UNITS = {
  NOS: {symbol: 'pcs', name: 'Pieces'},
  KGS: {symbol: 'kg', name: 'Kilograms'},
  MTR: {symbol: 'm', name: 'Metres'},
  LTR: {symbol: 'L', name: 'Litres'},
  BOX: {symbol: 'box', name: 'Boxes'},
  SET: {symbol: 'set', name: 'Sets'},
  BAG: {symbol: 'bag', name: 'Bags'},
  BAL: {symbol: 'bale', name: 'Bales'},
  BDL: {symbol: 'bundle', name: 'Bundles'},
  BKL: {symbol: 'buckle', name: 'Buckles'},
  BOU: {symbol: 'bn units', name: 'Billions of units'},
  BTL: {symbol: 'bottle', name: 'Bottles'},
  BUN: {symbol: 'bunch', name: 'Bunches'},
  CAN: {symbol: 'can', name: 'Cans'},
  CBM: {symbol: 'cu m', name: 'Cubic metres'},
  CCM: {symbol: 'cc', name: 'Cubic centimetres'},
  CMS: {symbol: 'cm', name: 'Centimetres'},
  CTN: {symbol: 'carton', name: 'Cartons'},
  DOZ: {symbol: 'dozen', name: 'Dozens'},
  DRM: {symbol: 'drum', name: 'Drums'},
  GGK: {symbol: 'great gross', name: 'Great gross'},
  GMS: {symbol: 'g', name: 'Grams'},
  GRS: {symbol: 'gross', name: 'Gross'},
  GYD: {symbol: 'gross yd', name: 'Gross yards'},
  KLR: {symbol: 'kL', name: 'Kilolitres'},
  KME: {symbol: 'km', name: 'Kilometres'},
  MLT: {symbol: 'ml', name: 'Millilitres'},
  MTS: {symbol: 'MT', name: 'Metric tonnes'},
  OTH: {symbol: 'unit', name: 'Other units'},
  PAC: {symbol: 'pack', name: 'Packs'},
  PCS: {symbol: 'pcs', name: 'Pieces (PCS)'},
  PRS: {symbol: 'pair', name: 'Pairs'},
  QTL: {symbol: 'quintal', name: 'Quintals'},
  ROL: {symbol: 'roll', name: 'Rolls'},
  SQF: {symbol: 'sq ft', name: 'Square feet'},
  SQM: {symbol: 'sq m', name: 'Square metres'},
  SQY: {symbol: 'sq yd', name: 'Square yards'},
  TBS: {symbol: 'tablet', name: 'Tablets'},
  TGM: {symbol: 'ten gross', name: 'Ten gross'},
  THD: {symbol: 'thousand', name: 'Thousands'},
  TON: {symbol: 'ton', name: 'Tonnes'},
  TUB: {symbol: 'tube', name: 'Tubes'},
  UGS: {symbol: 'US gal', name: 'US gallons'},
  UNT: {symbol: 'unit', name: 'Units'},
  YDS: {symbol: 'yd', name: 'Yards'},
};

export const UNIT_OPTIONS = Object.entries(UNITS).map(([value, unit]) => ({
  value,
  label: unit.name,
}));
