import {salvageBodyProperties, salvageSummary} from './salvageOperation';

describe('salvageSummary', () => {
  test('reads a summary that is followed by damage', () => {
    const text = '{"summary":{"title":"Stock in: 2\\" {pipe}","detail":"Main store"},"edi';

    expect(salvageSummary(text)).toEqual({title: 'Stock in: 2" {pipe}', detail: 'Main store'});
  });

  test('reads the start of a truncated summary', () => {
    expect(salvageSummary('{"summary":{"title":"New item","detail":"Bea')).toEqual({
      title: 'New item',
    });
  });

  test("ignores the body's title", () => {
    expect(salvageSummary('{"body":{"title":"Call back"},"sum')).toEqual({});
  });
});

describe('salvageBodyProperties', () => {
  test('lists nested properties in order, without the route or the summary', () => {
    const text =
      '{"method":"POST","path":"/documents","body":{"submit":true,"lines":[{"qty":"5"},{"qty":7}]},"summary":{"title":"Invoice"},';

    expect(salvageBodyProperties(text)).toEqual([
      ['submit', true],
      ['qty', '5'],
      ['qty', 7],
    ]);
  });

  test.each(['{"qty":"5', '{"qty":5'])('omits the truncated value of %s', text => {
    expect(salvageBodyProperties(text)).toEqual([]);
  });

  test('continues after a garbled value', () => {
    expect(salvageBodyProperties('{"name":"Be\u0000\u0000ing","qty":"5"}')).toEqual([['qty', '5']]);
  });
});
