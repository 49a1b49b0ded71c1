// In this order, because each later name also appears in the earlier ones' user agents.
const BROWSERS = { Edg: 'Edge', Firefox: 'Firefox', Chrome: 'Chrome', Safari: 'Safari' };
const SYSTEMS = ['iPhone', 'iPad', 'Android', 'Windows', 'Mac', 'Linux'];

const isNamed = (word) => navigator.userAgent.includes(word);
const browser = BROWSERS[Object.keys(BROWSERS).find(isNamed)] ?? 'Browser';
const system = SYSTEMS.find(isNamed);

export const device = { name: system ? `${browser} on ${system}` : browser, platform: 'web' };
