import { createContext } from 'react';

/** `{ currentBeatId, nextBeatId, onPressBeat }`. A GO reaches the margin without passing the text. */
export const CallContext = createContext({});
