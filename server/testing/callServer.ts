/** `callServer(url, "POST /sync", { as: owner, body })`. Bytes go as they are, under `type`; anything else as JSON. */
export async function callServer(url, route, { as, body, type = "application/json", headers } = {}) {
  const [method, path] = route.split(" ");
  const response = await fetch(url + path, {
    method,
    headers: {
      ...(as && { authorization: `Bearer ${as.accessToken}` }),
      ...(body !== undefined && { "content-type": type }),
      ...headers,
    },
    body: body === undefined || body instanceof Uint8Array ? body : JSON.stringify(body),
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get("content-type")?.includes("json");
  return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(bytes) : bytes };
}
