/** What `work` gives in time, or nothing. The work goes on, so the next request finds it cached. */
export async function within<Value>(ms: number, work: Value | Promise<Value>) {
  if (!(work instanceof Promise)) return work;
  let timer: NodeJS.Timeout | undefined;
  const late = new Promise<undefined>((resolve) => (timer = setTimeout(resolve, ms, undefined)));
  return Promise.race([work, late]).finally(() => clearTimeout(timer));
}
