import NativeEventSource from 'react-native-sse';
import {eventSource} from './eventSource';

jest.useFakeTimers();

const openStream = () => {
  const open = jest.spyOn(NativeEventSource.prototype, 'open').mockImplementation();
  const handlers = {onMessage: jest.fn(), onClosed: jest.fn()};
  const closeStream = eventSource.openStream('http://127.0.0.1/events', {headers: {}, ...handlers});
  jest.runOnlyPendingTimers();
  return {source: open.mock.contexts.at(-1), closeStream, ...handlers};
};

test('a message delivers its data', () => {
  const {source, onMessage} = openStream();

  source.dispatch('message', {data: '{"revision":3}'});

  expect(onMessage).toHaveBeenCalledWith('{"revision":3}');
});

test.each(['end', 'error'])('an %s event reports the stream as closed', type => {
  const {source, onClosed} = openStream();

  source.dispatch(type, {});

  expect(onClosed).toHaveBeenCalledTimes(1);
});

test('a closed stream reports nothing more', () => {
  const {source, closeStream, onClosed} = openStream();
  closeStream();

  source.dispatch('error', {});

  expect(onClosed).not.toHaveBeenCalled();
});
