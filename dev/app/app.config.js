import release from '../../app/app.config.js';

const rebase = (key, value) =>
  typeof value === 'string' ? value.replace(/^\.\//, '../../app/') : value;

export default { ...JSON.parse(JSON.stringify(release), rebase), name: 'Wingcall Dev' };
