/** React Native reports no hardware keys outside a text field, so pedals work in browsers only. */
export const pedal = { listen: () => undefined };
