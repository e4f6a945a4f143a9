// Prints HTML that a caller sent, in a Chromium that runs no script and can reach nothing.
import { AppError } from "@restoration/core/protocol/errors";

// The page is served to Chromium under this name, so that it carries our policy and is not a local file.
const pageAddress = "https://report.invalid/";
const policy = "default-src 'none'; img-src data:; style-src 'unsafe-inline'; sandbox";
// Hints such as preconnect pass by both the policy and the route below, but still need a resolver.
const resolveNothing = "--host-resolver-rules=MAP * ~NOTFOUND";

const tooSlow = () => new AppError("print_failed", "Printing took too long. Try again");

interface Print {
  html: Buffer;
  chromiumPath: string;
  /** Aborting it ends the browser. */
  signal: AbortSignal;
}

/** Each print has a browser of its own, so that nothing is shared between companies or kept in memory. */
export async function printHtml({ html, chromiumPath, signal }: Print): Promise<Buffer> {
  if (signal.aborted) throw tooSlow();
  // Loading it takes a noticeable part of a second, which a server that never prints should not pay.
  const { chromium } = await import("playwright-core");
  const browser = await chromium.launch({
    executablePath: chromiumPath,
    args: [resolveNothing, "--no-proxy-server"],
    // The server's own handlers decide what a signal does, and its secrets are not the browser's business.
    handleSIGINT: false,
    handleSIGTERM: false,
    handleSIGHUP: false,
    env: { PATH: process.env.PATH, HOME: process.env.HOME },
  });

  async function print() {
    const page = await browser.newPage({ javaScriptEnabled: false, acceptDownloads: false });
    await page.route("**", (route) => route.abort());
    const headers = { "content-type": "text/html; charset=utf-8", "content-security-policy": policy };
    await page.route(pageAddress, (route) => route.fulfill({ body: html, headers }), { times: 1 });
    await page.goto(pageAddress, { timeout: 0 });
    return page.pdf({ preferCSSPageSize: true, printBackground: true });
  }

  try {
    if (signal.aborted) throw tooSlow();
    return await new Promise((resolve, reject) => {
      signal.addEventListener("abort", () => reject(tooSlow()));
      print().then(resolve, reject);
    });
  } finally {
    await browser.close();
  }
}
