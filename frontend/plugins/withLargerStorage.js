const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** AsyncStorage on Android holds 6 MB in all by default, which is four large events. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter((item) => item.key !== KEY);
    return { ...mod, modResults: [...others, { type: 'property', key: KEY, value: '200' }] };
  });
