/**
 * A phone's decoder and offline renderer work on threads of their own, through
 * bare pointers. What they read must not be collected until they have finished.
 */
const inUse = new Set<object>();

export async function keptAlive<Value extends object, Result>(
  value: Value,
  work: (value: Value) => Promise<Result>
): Promise<Result> {
  inUse.add(value);
  try {
    return await work(value);
  } finally {
    inUse.delete(value);
  }
}
