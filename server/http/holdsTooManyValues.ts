const [quote, backslash, comma, brace, bracket] = Buffer.from('"\\,{[');

/** Judged before parsing, because 4 MB of `{},` would become 100 MB of objects and stop everything meanwhile. */
export function holdsTooManyValues(json: Buffer, most: number) {
  let values = 0;
  for (let at = 0; at < json.length; at++) {
    const byte = json[at];
    if (byte === quote) {
      for (at++; at < json.length && json[at] !== quote; at++) if (json[at] === backslash) at++;
    } else if ((byte === comma || byte === brace || byte === bracket) && ++values > most) {
      return true;
    }
  }
  return false;
}
