const song = (title, tonic, bpm, chords, tune) => ({ title, tonic, bpm, chords, tune });

/** Eight bars of each number. A `tonic` is a MIDI note. */
export const SONGS = [
  song('No. 1 Last Boat Over', 62, 108, '14151451', '1355 6-4- 3531 2--- 1355 6-8- 7527 8---'),
  song('No. 2 Two Sugars', 65, 126, '16251651', '3353 1-6- 4464 2-5- 3353 8-6- 5423 1---'),
  song('No. 3 Count the Buoys', 60, 96, '11451451', '1-3- 5-3- 4-6- 5--- 8-5- 6-4- 2-5- 1---'),
  song('No. 4 Dead Slow', 63, 66, '66426236', '6--3 6-8- 6-4- 2--- 3-6- 4-2- 3-7- 6---'),
  song('No. 5 Waiting on the Tide', 64, 80, '13411251', '5-31 3-5- 6-84 5--- 5-31 2-46 5-2- 1---'),
  song('No. 6 What the River Knows', 61, 72, '64156451', '3-68 6--4 5-31 2--- 3-68 8-6- 7-5- 8---'),
  song('No. 7 By the Mark', 62, 132, '15151451', '115- 225- 3358 7-5- 885- 6646 5572 1---'),
  song('No. 8 First Boat Back', 67, 112, '14154251', '1355 6-8- 8531 2--- 4688 6-4- 5527 8---'),
];

const EVERY_NUMBER = [{ kind: 'full' }, { kind: 'vocal' }, { kind: 'backing' }, { kind: 'click' }];
const ALTO = { kind: 'vocal', label: 'Alto', shift: -2 };

/** The whole company sings the first number and the last. */
export const partsOf = (sung) =>
  [SONGS[0], SONGS.at(-1)].includes(sung) ? [...EVERY_NUMBER, ALTO] : EVERY_NUMBER;
