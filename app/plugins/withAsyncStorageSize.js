const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Sets the maximum size of AsyncStorage's database on Android, which is 6 MB by default. */
module.exports = function withAsyncStorageSize(appConfig, { megabytes }) {
  return withGradleProperties(appConfig, (config) => {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    config.modResults = updateAndroidBuildProperty(config.modResults, 'AsyncStorage_db_size_in_MB', String(megabytes));
    return config;
  });
};
