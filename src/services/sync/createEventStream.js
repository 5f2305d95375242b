// The server sends the current revision at once, and a heartbeat every 20 seconds.
const FIRST_MESSAGE_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 50_000;

/** Returns undefined for other text, such as a line of a captive portal that starts with "data". */
const parseRevision = data => {
  try {
    return JSON.parse(data).revision;
  } catch {
    return undefined;
  }
};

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

  const restartIdleTimer = timeoutMs => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(handleClosed, timeoutMs);
  };

  const handleMessage = data => {
    const revision = parseRevision(data);
    if (revision === undefined) {
      handleClosed();
    } else {
      restartIdleTimer(IDLE_TIMEOUT_MS);
      onRevision(revision);
    }
  };

  const ensureOpen = () => {
    if (!closeConnection) {
      restartIdleTimer(FIRST_MESSAGE_TIMEOUT_MS);
      closeConnection = eventSource.openStream(url, {
        headers: getHeaders(),
        onMessage: handleMessage,
        onClosed: handleClosed,
      });
    }
  };

  return {ensureOpen, closeStream};
};
