/** Something about this computer that stops development. Its one line says what to do. */
export class DevProblem extends Error {}
