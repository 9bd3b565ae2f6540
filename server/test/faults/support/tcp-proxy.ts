import { once } from 'node:events';
import { connect, createServer, type NetConnectOpts, type Socket } from 'node:net';

/** A loopback proxy that injects network faults. Pass a TLS `listener` to terminate TLS. */
export async function startTcpProxy(target: NetConnectOpts, listener = createServer) {
  const sockets = new Set<Socket>();
  let mode: 'forward' | 'reset' | 'stall' = 'forward';
  const stalledWrites: (() => void)[] = [];

  function forward(source: Socket, destination: Socket) {
    sockets.add(source.setNoDelay());
    source.on('data', (chunk) => {
      if (mode === 'stall') stalledWrites.push(() => destination.write(chunk));
      else destination.write(chunk);
    });
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
  }

  const server = listener((socket) => {
    if (mode === 'reset') return socket.destroy();
    const upstream = connect(target);
    forward(socket, upstream);
    forward(upstream, socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  /** Closes every connection, new ones included, and discards the stalled bytes. */
  function disconnect() {
    mode = 'reset';
    stalledWrites.length = 0;
    for (const socket of sockets) socket.destroy();
  }

  return {
    port: server.address().port,
    disconnect,
    /** Keeps connections open and forwards nothing. */
    stall() {
      mode = 'stall';
    },
    hasStalledBytes: () => stalledWrites.length > 0,
    restore() {
      mode = 'forward';
      for (const write of stalledWrites.splice(0)) write();
    },
    stop() {
      disconnect();
      server.close();
    },
  };
}
