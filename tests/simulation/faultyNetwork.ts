// A `fetch` to the real server that loses, repeats, delays, cuts and corrupts what it carries.
import { request } from "node:http";

const lost = () => Promise.reject(new TypeError("Network request failed"));
const webPage = (status) => new Response("<html>Welcome</html>", { status, headers: { "content-type": "text/html" } });

/** By node:http, because `fetch` takes a tenth of a seed's time. */
const exchange = (url, { method, headers, body }) =>
  new Promise((resolve, reject) => {
    const sending = request(url, { method, headers }, (response) => {
      const chunks = [];
      response.on("data", (chunk) => chunks.push(chunk)).on("error", reject);
      response.on("end", () =>
        resolve({ status: response.statusCode, headers: response.headers, bytes: Buffer.concat(chunks) }),
      );
    });
    sending.on("error", reject).end(body);
  }).catch(lost);

/** Announces the whole body, sends part of it, and drops the socket. */
const cutRequest = (url, { method, headers }, body, offset) =>
  new Promise((closed) => {
    const sending = request(url, { method, agent: false, headers: { ...headers, "content-length": body.length } });
    sending.on("error", closed).on("close", closed);
    sending.write(body.subarray(0, offset), () => sending.destroy());
  });

export function createFaultyFetch({ time, tally, tell, isHealed, transcript }, name, dice) {
  const carry = (url, init) =>
    time.track(
      exchange(url, init).then((reply) => {
        if (reply.status !== 200 || !/\/sync(\/wait)?$/.test(url)) return reply;
        const [asked, given] = [JSON.parse(init.body), JSON.parse(reply.bytes)];
        const answer = url.endsWith("/wait") ? given.sync : given;
        if (!answer) return reply;
        transcript.note(asked, answer);
        tell(`${name} syncs`, { from: asked.cursor, offers: asked.recovered?.map(({ id }) => id), ...answer });
        return reply;
      }),
    );
  const deliver = ({ bytes, ...head }) => new Response(bytes, head);
  const send = (url, init) => carry(url, init).then(deliver);
  const aWhile = () => time.sleep(dice.below(60_000));

  function flipped(bytes) {
    const copy = Buffer.from(bytes);
    copy[dice.below(copy.length)] ^= 0xff;
    return copy;
  }

  const faults = {
    none: { weight: 55, run: send },
    "lost request": { weight: 5, run: lost },
    "lost reply": { weight: 8, run: (url, init) => carry(url, init).then(lost) },
    "doubled request": { weight: 4, run: (url, init) => Promise.any([send(url, init), send(url, init)]) },
    "late duplicate": {
      weight: 4,
      run(url, init) {
        void Promise.allSettled([aWhile().then(() => carry(url, init))]);
        return send(url, init);
      },
    },
    "delayed request": { weight: 5, run: (url, init) => aWhile().then(() => send(url, init)) },
    "delayed reply": { weight: 8, run: (url, init) => send(url, init).finally(aWhile) },
    "captive portal": { weight: 2, run: async () => webPage(200) },
    "gateway error": { weight: 2, run: (url, init) => carry(url, init).then(() => webPage(502)) },
    "cut reply": {
      weight: 3,
      async run(url, init) {
        const { bytes, ...head } = await carry(url, init);
        const part = bytes.subarray(0, dice.below(bytes.length));
        return new Response(new ReadableStream({ start: (body) => body.enqueue(part), pull: lost }), head);
      },
    },
    "cut request": {
      weight: 4,
      run(url, init) {
        const body = Buffer.from(init.body ?? "");
        return body.length > 0 ? time.track(cutRequest(url, init, body, dice.below(body.length))).then(lost) : lost();
      },
    },
    // Only files: they are hashed, whereas JSON relies on TLS for this.
    "flipped byte": {
      weight: 8,
      async run(url, init) {
        if (init.body instanceof Uint8Array) return send(url, { ...init, body: flipped(init.body) });
        const reply = await carry(url, init);
        const isHashed = reply.status === 200 && /\/photos\/[^/]+$|\/report\?/.test(url) && init.method === "GET";
        return deliver(isHashed ? { ...reply, bytes: flipped(reply.bytes) } : reply);
      },
    },
  };

  /** The real server cannot hold a request in virtual time, so it is asked late and answers at once. */
  async function waitForChanges(url, init) {
    await time.sleep(dice.below(50_000));
    init.signal.throwIfAborted();
    return withFault(url, { ...init, body: JSON.stringify({ ...JSON.parse(init.body), seconds: 0 }) });
  }

  return (url, init) => (url.endsWith("/sync/wait") ? waitForChanges(url, init) : withFault(url, init));

  function withFault(url, init) {
    const fault = isHealed() ? "none" : dice.weighted(faults);
    if (fault !== "none") tally(fault);
    const aborted = new Promise((_, reject) =>
      init.signal?.addEventListener("abort", () => reject(init.signal.reason)),
    );
    return Promise.race([faults[fault].run(url, init), aborted]);
  }
}
