const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Android's default of 6 MB is too small for a large logbook beside the cached weather. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (properties) => {
    properties.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      properties.modResults,
      "AsyncStorage_db_size_in_MB",
      String(megabytes),
    );
    return properties;
  });
