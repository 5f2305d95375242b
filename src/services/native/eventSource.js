import NativeEventSource from 'react-native-sse';

export const eventSource = {
  /** Opens one server-sent event stream, and returns the function that closes it. */
  openStream(url, {headers, onMessage, onClosed}) {
    // The library's own reconnection would reuse an expired token, and has no backoff.
    const source = new NativeEventSource(url, {
      headers,
      pollingInterval: 0,
      timeoutBeforeConnection: 0,
    });
    source.addEventListener('message', event => onMessage(event.data));
    source.addEventListener('end', onClosed);
    source.addEventListener('error', onClosed);
    return () => {
      source.removeAllEventListeners();
      source.close();
    };
  },
};
