export const beatsAway = (count) => (count === 1 ? 'next beat' : `in ${count} beats`);
