import {renderPage} from './page';

const renderCopies = copyCount => renderPage({footerLabel: 'INV/1', copyCount});

test('each copy counts its own pages', () => {
  const counters = [...renderCopies(3).matchAll(/Page ' counter\((\w+)\)/g)].map(match => match[1]);

  expect(counters).toEqual(['copy0', 'copy1', 'copy2']);
});

test.each([
  [3, 3, "'1'"],
  [3, 6, "'2'"],
  [2, 6, "'3'"],
])('%i copies in %i pages each show a total of %s', (copyCount, pageCount, expectedSymbol) => {
  const [, symbols] = renderCopies(copyCount).match(/symbols: (.*?);/);

  expect(symbols.split(' ')[pageCount - 1]).toBe(expectedSymbol);
});
