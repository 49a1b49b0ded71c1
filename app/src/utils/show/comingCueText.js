/** What a coming cue does, with a warning if it will not be called. */
export const comingCueText = ({ isFollowOn, text }) => (isFollowOn ? `Follows on. ${text}` : text);
