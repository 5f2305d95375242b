const {spawn} = require('node:child_process');
const {randomBytes} = require('node:crypto');
const {once} = require('node:events');
const net = require('node:net');
const readline = require('node:readline');
const {PYTHON_OPTIONS, PYTHON_PATH} = require('../python');
const {waitUntil} = require('./waitUntil');

const findFreePort = async () => {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
};

/** Starts the real server on a temporary database, through dev/server/simulation.py. */
const startBackend = async () => {
  const child = spawn(PYTHON_PATH, ['-m', 'dev.server.simulation'], {
    ...PYTHON_OPTIONS,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const childExit = once(child, 'exit');
  const replies = readline.createInterface(child.stdout)[Symbol.asyncIterator]();

  const callMethod = async (name, args = {}) => {
    child.stdin.write(`${JSON.stringify([name, args])}\n`);
    const {done, value} = await replies.next();
    if (done) {
      throw new Error(`dev.server.simulation exited during ${name}`);
    }
    return JSON.parse(value);
  };

  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const jwtSecret = randomBytes(32).toString('hex');

  // Like a process supervisor, this starts the server again if it exits during start-up.
  const startServer = () =>
    waitUntil('the server is healthy', async () => {
      if (!(await callMethod('is_server_running'))) {
        await callMethod('start_server', {port, jwt_secret: jwtSecret});
      }
      return (await fetch(`${url}/health`).catch(() => null))?.ok;
    });
  await startServer();

  return {
    url,
    jwtSecret,
    callMethod,
    async killAndRestartServer() {
      await callMethod('kill_server');
      await startServer();
    },
    async stopBackend() {
      child.stdin.end();
      await childExit;
    },
  };
};

module.exports = {startBackend};
