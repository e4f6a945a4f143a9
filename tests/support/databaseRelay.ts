// Stands between a server and its PostgreSQL, to cut a connection at a chosen moment or to let nothing through.
import { once } from "node:events";
import { connect, createServer } from "node:net";

export async function startDatabaseRelay(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  const listener = createServer({ noDelay: true }, (server) => {
    const database = connect({ host: target.hostname, port: target.port, noDelay: true });
    for (const socket of [server, database]) {
      sockets.add(socket);
      socket.on("error", () => socket.destroy()).on("close", () => [server, database].map((end) => end.destroy()));
    }
    database.pipe(server);
    server.on("data", (bytes) => {
      if (relay.cutsAtBegin && bytes.includes("begin")) server.destroy();
      else if (!relay.isSilent) database.write(bytes);
    });
  });
  await once(listener.listen(0, "127.0.0.1"), "listening");

  const relay = {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${listener.address().port}` }).href,
    cutsAtBegin: false,
    isSilent: false,
    close() {
      listener.close();
      for (const socket of sockets) socket.destroy();
    },
  };
  return relay;
}
