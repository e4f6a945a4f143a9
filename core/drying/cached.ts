/** Works a result out once for each object, such as a job's log, which is never changed in place. */
export function cached<Source extends object, Result>(derive: (source: Source) => Result) {
  const results = new WeakMap<Source, Result>();
  return (source: Source) => {
    if (!results.has(source)) results.set(source, derive(source));
    return results.get(source) as Result;
  };
}
