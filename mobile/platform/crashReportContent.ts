// What a crash report may hold. Any message can quote a user's words (a failed query lists its values), so a report is
// rebuilt from what is known to be safe: the kind of error, where in the code, and on what build and system.
import type { ErrorEvent, Exception, StackFrame } from "@sentry/react-native";

const errorKind = /^[\w.$]{1,80}$/;
// A message of several lines is part of `error.stack`, where a line like "at 12 Elm Street" is taken for a frame.
// So a frame keeps only its place in our bundle, and the source map gives its function's name back.
const bundleFile = /^(?:app:\/\/\/|https?:\/\/[^/]+\/_expo\/)[\w./-]+\.(?:js|jsbundle|bundle)$/;

function safeFrame({ filename, lineno, colno, in_app }: StackFrame): StackFrame[] {
  if (!filename || !bundleFile.test(filename) || lineno === undefined) return [];
  return [{ filename, lineno, colno, in_app }];
}

function safeException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type: type && errorKind.test(type) ? type : "Error",
    value: "Message withheld",
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.flatMap(safeFrame) },
  };
}

export function withoutUserContent(event: ErrorEvent): ErrorEvent | null {
  const { event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta, contexts } = event;
  const exceptions = event.exception?.values?.map(safeException);
  if (!exceptions?.length) return null;
  return {
    ...{ type: undefined, event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta },
    exception: { values: exceptions },
    contexts: {
      os: { name: contexts?.os?.name, version: contexts?.os?.version },
      device: { model: contexts?.device?.model },
    },
  };
}
