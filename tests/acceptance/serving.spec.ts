import { expect, test } from "./support/fixtures";

test(
  "the app's script comes compressed and is cached for good, and its page never is",
  { tag: "@package" },
  async ({ page }) => {
    const script = page.waitForResponse(/\/_expo\/.*\.js$/);
    const document = await page.goto("/");
    expect(document.headers()["cache-control"]).toContain("max-age=0");
    expect((await script).headers()).toMatchObject({
      "content-encoding": expect.stringMatching(/^(br|gzip)$/),
      "cache-control": expect.stringContaining("immutable"),
    });
    await expect(page.locator("#root")).not.toBeEmpty();
  },
);

test("an unknown page opens the app, and an unknown call or file is still missing", async ({ server }) => {
  const asBrowser = { headers: { accept: "text/html,*/*" } };
  expect(String((await server.call("GET /some/page", asBrowser)).body)).toContain('id="root"');

  const missing = { status: 404, body: { code: "not_found" } };
  expect(await server.call("GET /some/page")).toMatchObject(missing);
  expect(await server.call("POST /some/page", asBrowser)).toMatchObject(missing);
  for (const path of ["/health/more", "/_expo/static/js/web/old.js", "/.sources", "/..%2Fpackage.json", "/a%00.js"]) {
    expect(await server.call(`GET ${path}`, asBrowser), path).toMatchObject(missing);
  }
  expect(await server.call("GET /_expo")).toMatchObject(missing);
});
