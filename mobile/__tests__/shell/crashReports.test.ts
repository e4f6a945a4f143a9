// The real Sentry SDK, with only its network call replaced: what is asserted on is what would leave the phone.
import * as Sentry from "@sentry/react-native";
import { sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/sqlite-proxy";
import { localRecords } from "@/database/tables/records";
import { withoutUserContent } from "@/platform/crashReportContent";
import { reportError, startCrashReports } from "@/platform/crashReports";

jest.unmock("@sentry/react-native");
// On import, this part of tracing starts a timer that would keep jest from ending.
jest.mock("@sentry/react-native/dist/js/tracing/timeToDisplayFallback", () => ({}));

const sent = [];

beforeEach(() => {
  sent.length = 0;
  jest.spyOn(console, "warn").mockImplementation(() => undefined);
  global.fetch = jest.fn(async (_address, { body }) => {
    sent.push(Buffer.from(body).toString());
    return new Response("{}");
  });
});

async function failedQuery(value) {
  const db = drizzle(() => Promise.reject(new Error(`constraint failed for ${value}`)));
  return db
    .select()
    .from(localRecords)
    .where(sql`data = ${value}`)
    .catch((error) => error);
}

test("without a DSN, Sentry is not started and nothing is sent", async () => {
  startCrashReports(undefined);
  reportError(new Error("Sample failure"));
  await Sentry.flush();

  expect(Sentry.getClient()).toBeUndefined();
  expect(sent).toEqual([]);
});

describe("with a DSN", () => {
  beforeAll(() => {
    global.__DEV__ = false;
    startCrashReports("https://key@sentry.example.com/1");
  });
  afterAll(() => Sentry.close());

  test("a failed query that holds a client's name is reported without it", async () => {
    const error = await failedQuery("Quimby Sample\n    at Quimby Road (Quimby.js:12:4)");
    expect(error.message).toContain("Quimby");
    Sentry.addBreadcrumb({ message: "Opened Quimby" });
    Sentry.setUser({ email: "quimby@example.com" });

    reportError(error);
    await Sentry.flush();

    expect(sent).toHaveLength(1);
    expect(sent[0]).toContain('"exception"');
    expect(sent[0]).not.toMatch(/quimby/i);
  });

  test("nor does a thrown object, a thrown string or a message give it away", async () => {
    reportError({ clientName: "Quimby Sample" });
    reportError("Quimby Sample");
    Sentry.captureMessage("Quimby Sample");
    await Sentry.flush();

    expect(sent.length).toBeGreaterThan(0);
    expect(sent.join()).not.toMatch(/quimby/i);
  });
});

test.each(["app:///main.jsbundle", "app:///index.android.bundle", "app:///index-0a1b.js"])(
  "the kind of error and its place in %s are kept",
  (filename) => {
    const frame = { filename, lineno: 1, colno: 4711 };
    const stacktrace = { frames: [{ ...frame, function: "Quimby", vars: { name: "Quimby" } }] };

    const report = withoutUserContent({ exception: { values: [{ type: "TypeError", value: "Quimby", stacktrace }] } });

    expect(report.exception.values).toEqual([
      { type: "TypeError", value: "Message withheld", stacktrace: { frames: [frame] } },
    ]);
  },
);
