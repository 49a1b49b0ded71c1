/** The beat that a runsheet's live show is on, or null. */
export const useLiveBeatId = () => null;

export const useIsLiveBeat = (beat) => useLiveBeatId(beat.runsheetId) === beat.id;
