import {html} from './html';

test('interpolated text is escaped', () => {
  expect(String(html`<b>${'<i>"A" & B</i>'}</b>`)).toBe(
    '<b>&lt;i&gt;&quot;A&quot; &amp; B&lt;/i&gt;</b>',
  );
});

test('nested markup is not escaped again', () => {
  const cells = ['<', 0].map(text => html`<i>${text}</i>`);

  expect(String(html`<b>${cells}</b>`)).toBe('<b><i>&lt;</i><i>0</i></b>');
});
