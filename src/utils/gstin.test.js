import {findGstinError, hasValidCheckCharacter} from './gstin';

test('a correct check character passes in any letter case', () => {
  expect(hasValidCheckCharacter(' 27aaact2727q1zw')).toBe(true);
});

test('one mistyped character fails the check', () => {
  expect(hasValidCheckCharacter('27AAACT2728Q1ZW')).toBe(false);
});

test('a GSTIN must start with a state code', () => {
  expect(findGstinError('96AAACT2727Q1ZW')).toBe('A GSTIN starts with a valid state code.');
});
