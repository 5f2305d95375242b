// The server sends a heartbeat every 20 seconds.
const IDLE_TIMEOUT_MS = 50_000;

/** Listens to `GET /events`. It never reconnects by itself: `onClosed` leaves that to its owner. */
export const createEventStream = ({eventSource, url, getHeaders, onRevision, onClosed}) => {
  let closeConnection = null;
  let idleTimer;

  const closeStream = () => {
    clearTimeout(idleTimer);
    closeConnection?.();
    closeConnection = null;
  };

  const handleClosed = () => {
    closeStream();
    onClosed();
  };

  const restartIdleTimer = () => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(handleClosed, IDLE_TIMEOUT_MS);
  };

  const handleMessage = data => {
    restartIdleTimer();
    onRevision(JSON.parse(data).revision);
  };

  const ensureOpen = () => {
    if (!closeConnection) {
      restartIdleTimer();
      closeConnection = eventSource.openStream(url, {
        headers: getHeaders(),
        onMessage: handleMessage,
        onClosed: handleClosed,
      });
    }
  };

  return {ensureOpen, closeStream};
};
