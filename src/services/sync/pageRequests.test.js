import {getClockState, synchronizeClock} from '../../utils/clock';
import {createPagePrefetcher} from './pageRequests';

const FIRST_PAGE = {cursor: 'a', predicted_cursors: ['b', 'c', 'd', 'e']};

let sendRequest;
let fetchPageAfter;

const listSentQueries = () => sendRequest.mock.calls.map(([{query}]) => query);
const listSentCursors = () => listSentQueries().map(query => query.since);

beforeEach(() => {
  sendRequest = jest.fn(async ({query}) => ({
    since: query.since,
    server_time: new Date().toISOString(),
  }));
  fetchPageAfter = createPagePrefetcher(sendRequest);
});

afterEach(() => jest.useRealTimers());

test('at most four pages are requested at once', () => {
  fetchPageAfter(FIRST_PAGE);

  expect(listSentCursors()).toEqual(['a', 'b', 'c', 'd']);
});

test('the page of a correct prediction is not requested again', async () => {
  await fetchPageAfter(FIRST_PAGE);

  const page = await fetchPageAfter({cursor: 'b'});

  expect(page.since).toBe('b');
  expect(listSentCursors()).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test('the pages of a wrong prediction are discarded', async () => {
  await fetchPageAfter(FIRST_PAGE);
  sendRequest.mockClear();

  const page = await fetchPageAfter({cursor: 'x'});
  await fetchPageAfter({cursor: 'c'});

  expect(page.since).toBe('x');
  expect(listSentCursors()).toEqual(['x', 'c']);
});

test('only the request for the last known cursor asks for predictions', async () => {
  await fetchPageAfter({cursor: 'a', predicted_cursors: ['b']});

  expect(listSentQueries()).toEqual([
    {since: 'a', format: 'columnar', lookahead: 0},
    {since: 'b', format: 'columnar', lookahead: 30},
  ]);
});

test('a page without predicted_cursors starts one request', async () => {
  await fetchPageAfter({cursor: 'a'});

  expect(listSentCursors()).toEqual(['a']);
});

test('a failed request rejects only when its page is due', async () => {
  sendRequest
    .mockImplementationOnce(sendRequest.getMockImplementation())
    .mockRejectedValueOnce(new Error('timeout'));

  await expect(fetchPageAfter(FIRST_PAGE)).resolves.toMatchObject({since: 'a'});
  await expect(fetchPageAfter({cursor: 'b'})).rejects.toThrow('timeout');
});

test('a slow parallel download keeps the measured clock offset', async () => {
  jest.useFakeTimers();
  synchronizeClock(Date.now() + 30_000, 0);
  sendRequest.mockImplementation(async () => {
    const server_time = new Date(Date.now() + 30_000).toISOString();
    jest.advanceTimersByTime(50_000);
    return {server_time};
  });

  await fetchPageAfter({cursor: 'a'});

  expect(getClockState().offset_ms).toBe(30_000);
});
