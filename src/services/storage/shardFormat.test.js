import {parseShard, serializeBlock, serializeShard} from './shardFormat';

const DOCUMENTS = [
  {id: 'a', notes: 'One\nTwo', total: '5.00', custom: {}, lines: [{id: 1, rate: '2'}, {id: 2}]},
  {id: 'b', notes: '', custom: {}, lines: []},
  {id: 'c', notes: null, total: null, custom: {size: 0}, lines: [{id: 3, rate: null}], tds: '1'},
];

test.each([
  ['no records', []],
  ['one record', DOCUMENTS.slice(0, 1)],
  ['records and lines with absent fields', DOCUMENTS],
  ['values that differ only in type', [0, '', false, null, '0', [], {}].map(value => ({value}))],
  ['repeated values', ['b', 'b', null, 'b', null].map(value => ({value}))],
  ['lists of plain values', [{ids: ['a', 'b']}, {ids: [null, ['c']]}]],
])('a shard returns %s unchanged', (_, records) => {
  expect(parseShard(serializeShard(records))).toStrictEqual(records);
});

test('a copy of a parsed record keeps its child rows', () => {
  const [document] = parseShard(serializeShard(DOCUMENTS));

  expect({...document}.lines).toBe(document.lines);
  expect(JSON.parse(JSON.stringify(document))).toEqual(DOCUMENTS[0]);
});

test('a value that every record shares is stored once', () => {
  const text = serializeShard([1, 2, 3].map(id => ({id, branch_id: 'rajkot'})));

  expect(text.match(/branch_id|rajkot/g)).toEqual(['branch_id', 'rajkot']);
});

test('the shard of a block has its records and their child rows', () => {
  const block = {
    table: {
      row_count: 2,
      template: {id: null, notes: 'One\nTwo'},
      columns: {id: {values: ['a', 'b']}},
    },
    children: {
      lines: {
        row_counts: [1, 2],
        table: {
          row_count: 3,
          template: {qty: null},
          columns: {qty: {values: ['1', '2'], indexes: [0, 1, 0]}},
        },
      },
      events: {row_counts: [0, 0], table: {row_count: 0, template: {}, columns: {}}},
    },
  };

  expect(parseShard(serializeBlock(block))).toStrictEqual([
    {id: 'a', notes: 'One\nTwo', lines: [{qty: '1'}], events: []},
    {id: 'b', notes: 'One\nTwo', lines: [{qty: '2'}, {qty: '1'}], events: []},
  ]);
});

test('a shard of version 0.1.0 is readable', () => {
  expect(parseShard(JSON.stringify(DOCUMENTS))).toEqual(DOCUMENTS);
});

test('truncated child rows fail the whole shard', () => {
  const text = serializeShard(DOCUMENTS).slice(0, -1);

  expect(() => parseShard(text, jest.fn())).toThrow('characters of lines');
});
