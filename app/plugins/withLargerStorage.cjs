const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Android's AsyncStorage holds 6 MB by default, less than one large production. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter((item) => item.key !== KEY);
    return { ...gradle, modResults: [...others, { type: 'property', key: KEY, value: '512' }] };
  });
