import {act, renderHook} from '@testing-library/react-native';
import {sendServerRequest} from '../redux/thunks/server';
import {showErrorToast} from '../services/toasts';
import {usePages} from './usePages';

jest.mock('react-redux', () => ({useDispatch: () => result => result}));
jest.mock('../redux/thunks/server', () => ({sendServerRequest: jest.fn()}));
jest.mock('../services/toasts', () => ({showErrorToast: jest.fn()}));

const REQUEST = {path: '/entries', query: {account: 'bank'}};
const FIRST_PAGE = {items: ['b'], next_cursor: 'after-b'};
const LAST_PAGE = {items: ['c'], next_cursor: null};
const NEWER_FIRST_PAGE = {items: ['a'], next_cursor: 'after-a'};

const renderAndLoadMore = async () => {
  const hook = renderHook(
    ({request = REQUEST, firstPage = FIRST_PAGE, ...options}) =>
      usePages(request, firstPage, options),
    {initialProps: {}},
  );
  await act(hook.result.current.loadMore);
  return {result: hook.result, rerender: props => act(async () => hook.rerender(props))};
};

beforeEach(() => {
  sendServerRequest.mockReset().mockResolvedValue(LAST_PAGE);
});

test("requests the next page with the request's query and the last cursor", async () => {
  await renderAndLoadMore();

  expect(sendServerRequest.mock.calls).toEqual([
    [{path: '/entries', query: {account: 'bank', cursor: 'after-b'}}],
  ]);
});

test('has no loadMore after the last page', async () => {
  const {result} = await renderAndLoadMore();

  expect(result.current).toEqual({pages: [FIRST_PAGE, LAST_PAGE], loadMore: undefined});
});

test('reports a failed page, and keeps the loaded ones', async () => {
  sendServerRequest.mockRejectedValue(new Error('The server is busy.'));

  const {result} = await renderAndLoadMore();

  expect(showErrorToast).toHaveBeenCalledWith('The server is busy.');
  expect(result.current.pages).toEqual([FIRST_PAGE]);
});

test('ignores a newer first page once a later page is loaded', async () => {
  const {result, rerender} = await renderAndLoadMore();

  await rerender({firstPage: NEWER_FIRST_PAGE});

  expect(result.current.pages).toEqual([FIRST_PAGE, LAST_PAGE]);
});

test.each([
  ['request', {...REQUEST, query: {account: 'cash'}}],
  ['resetKey', 'changed'],
])('drops the later pages when %s changes', async (name, value) => {
  const {result, rerender} = await renderAndLoadMore();

  await rerender({firstPage: NEWER_FIRST_PAGE, [name]: value});

  expect(result.current.pages).toEqual([NEWER_FIRST_PAGE]);
});

test('fetches as many pages again when refetchKey changes', async () => {
  const {result, rerender} = await renderAndLoadMore();
  sendServerRequest.mockResolvedValue(FIRST_PAGE);

  await rerender({firstPage: NEWER_FIRST_PAGE, refetchKey: 'changed'});

  expect(result.current.pages).toEqual([NEWER_FIRST_PAGE, FIRST_PAGE]);
});

test('drops the later pages when their refetch fails', async () => {
  const {result, rerender} = await renderAndLoadMore();
  sendServerRequest.mockRejectedValue(new Error('The server is busy.'));

  await rerender({firstPage: NEWER_FIRST_PAGE, refetchKey: 'changed'});

  expect(result.current.pages).toEqual([NEWER_FIRST_PAGE]);
});
