/** Returns a function that calls `compute` once for each distinct key. No result is evicted. */
export function memoizeFunction<Argument, Result extends object>(
  compute: (argument: Argument) => Result,
  getKey: (argument: Argument) => unknown = (argument) => argument,
): (argument: Argument) => Result {
  const resultsByKey = new Map<unknown, Result>();
  return (argument) => {
    const key = getKey(argument);
    const result = resultsByKey.get(key) ?? compute(argument);
    resultsByKey.set(key, result);
    return result;
  };
}
