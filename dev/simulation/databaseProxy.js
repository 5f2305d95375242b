const {once} = require('node:events');
const net = require('node:net');
const {pipeline} = require('node:stream');

/** Forwards a loopback port to `address`. While stopped, it behaves as a database that is down. */
const startDatabaseProxy = async address => {
  const sockets = new Set();
  let isForwarding = true;

  const server = net.createServer({noDelay: true}, socket => {
    if (!isForwarding) {
      socket.resetAndDestroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, net.connect({...address, noDelay: true}), socket, () =>
      sockets.delete(socket),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    port: server.address().port,
    stopForwarding() {
      isForwarding = false;
      sockets.forEach(socket => socket.destroy());
    },
    resumeForwarding() {
      isForwarding = true;
    },
  };
};

module.exports = {startDatabaseProxy};
