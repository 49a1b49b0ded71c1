/** Returns `inTurn(key, work)`, which runs work with the same key one at a time, in order. */
export function createTurns() {
  const lastByKey = new Map();
  return (key, work) => {
    const result = (lastByKey.get(key) ?? Promise.resolve()).then(work);
    const finish = () => lastByKey.get(key) === finished && lastByKey.delete(key);
    const finished = result.then(finish, finish);
    lastByKey.set(key, finished);
    return result;
  };
}
