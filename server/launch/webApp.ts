// Serves the browser build of the app beside the API, with the headers that confine it.
import helmet from "@fastify/helmet";
import staticFiles from "@fastify/static";
import type { FastifyInstance } from "fastify";

const directives = {
  defaultSrc: ["'self'"],
  // SQLite runs as WebAssembly in a worker.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  workerSrc: ["'self'", "blob:"],
  // react-native-web writes its style sheets at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  // Photos and PDFs are shown from the browser's own storage.
  imgSrc: ["'self'", "blob:", "data:"],
  fontSrc: ["'self'", "data:"],
  frameSrc: ["blob:"],
  objectSrc: ["blob:"],
  connectSrc: ["'self'", "blob:", "data:", "https://*.sentry.io"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'self'"],
};

const hashedName = /[.-][0-9a-f]{32}[.@]/;
const plainPath = /^(?:\/[\w@-][\w@.-]*)+$/;
const firstSegment = (path: string) => path.split("/")[1];

export async function serveWebApp(app: FastifyInstance, folder: string) {
  const isHttps = app.context.settings.publicUrl.startsWith("https:");
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives },
    strictTransportSecurity: isHttps && { includeSubDomains: false },
  });
  await app.register(staticFiles, { root: folder, serve: false, preCompressed: true });

  let apiRoots = new Set<string | undefined>();
  app.addHook("onReady", async () => {
    apiRoots = new Set(Object.keys(app.swagger().paths ?? {}).map(firstSegment));
  });

  app.get<{ Params: { "*": string } }>("/*", { schema: { hide: true } }, (request, reply) => {
    const path = `/${request.params["*"]}`;
    // Only a browser that opens a page gets the app for an unknown address; the API's callers get their 404.
    const opensPage = request.headers.accept?.includes("text/html") && !path.includes(".");
    if (path === "/" || (opensPage && !apiRoots.has(firstSegment(path)))) return reply.sendFile("index.html");
    if (!plainPath.test(path)) return reply.callNotFound();
    return reply.sendFile(path, hashedName.test(path) ? { maxAge: "1y", immutable: true } : {});
  });
}
