/** An installed app already carries its code. */
export function keepAppOffline() {}
