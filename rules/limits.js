const KB = 1024;
export const MB = 1024 * KB;

export const LIMITS = {
  uploadBytes: 500 * MB,
  scriptFileBytes: 50 * MB,
  scriptTextBytes: 5 * MB,
  sceneChars: 200_000,
  cueSheetBytes: 10 * MB,
  cueSheetRows: 10_000,
  beatsPerRunsheet: 5_000,
  cardsPerBeat: 50,
  textChars: 4_000,
  titleChars: 200,
  nameChars: 80,
  departments: 40,
  requestBytes: 2 * MB,
  frameBytes: 256 * KB,
  socketsPerDevice: 20,
};

export const formatCount = (count) => count.toLocaleString('en-GB');
