const person = (displayName, title, role, ...departments) => ({
  displayName,
  email: `${displayName.split(' ')[0].toLowerCase()}@wingcall.test`,
  title,
  role,
  departments,
});

/** The test logins. They sign in like anyone else, with a code from the mail catcher. */
export const PEOPLE = {
  helen: person('Helen Varga', 'Production manager', 'admin'),
  imogen: person('Imogen Okafor', 'Deputy stage manager', 'stageManager', 'stage'),
  lucia: person('Lucia Ferrante', 'Lighting operator', 'crew', 'lighting'),
  kofi: person('Kofi Asante', 'Sound operator', 'crew', 'sound'),
  wen: person('Wen Zhao', 'Video operator', 'crew', 'video'),
  dafydd: person('Dafydd Pryce', 'Stage crew', 'crew', 'stage', 'wardrobe'),
  rosa: person('Rosa Marchetti', 'Nell', 'cast', 'cast'),
  theo: person('Theo Lindqvist', 'Arlo', 'cast', 'cast'),
  priya: person('Priya Raman', 'Musical director', 'musician', 'band'),
};
