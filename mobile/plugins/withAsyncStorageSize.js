const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Raises Android's 6 MB AsyncStorage limit, which the offline cache can exceed. */
module.exports = function withAsyncStorageSize(expoConfig) {
  return withGradleProperties(expoConfig, (config) => {
    config.modResults = [
      ...config.modResults.filter(({ key }) => key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: '100' },
    ];
    return config;
  });
};
