/**
 * One at a time, newest first, with a rest after each. `join(setHasTurn)` returns how to leave;
 * whoever was pushed aside gets the turn back.
 */
export function createTurns({ restMs }) {
  let joined = [];
  let holder;
  let isResting = false;

  function advance() {
    if (isResting || holder === joined.at(-1)) return;
    if (holder) return rest();
    holder = joined.at(-1);
    holder(true);
  }

  function rest() {
    holder(false);
    holder = undefined;
    isResting = true;
    setTimeout(() => {
      isResting = false;
      advance();
    }, restMs);
  }

  return {
    join(setHasTurn) {
      joined.push(setHasTurn);
      advance();
      return () => {
        joined = joined.filter((other) => other !== setHasTurn);
        advance();
      };
    },
  };
}
