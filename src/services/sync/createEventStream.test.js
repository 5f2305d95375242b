import {createEventStream} from './createEventStream';

jest.useFakeTimers();

let options;

beforeEach(() => {
  options = {
    eventSource: {openStream: jest.fn(() => () => {})},
    getHeaders: () => ({}),
    onRevision: jest.fn(),
    onClosed: jest.fn(),
  };
  createEventStream(options).ensureOpen();
});

test("a captive portal's line that reads as event data closes the stream", () => {
  const [, {onMessage}] = options.eventSource.openStream.mock.lastCall;

  onMessage('-page="login">');

  expect(options.onClosed).toHaveBeenCalledTimes(1);
  expect(options.onRevision).not.toHaveBeenCalled();
});

test('a response without events closes the stream after 10 s', () => {
  jest.advanceTimersByTime(10_000);

  expect(options.onClosed).toHaveBeenCalledTimes(1);
});
