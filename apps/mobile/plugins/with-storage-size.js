const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android's default is 6 MB. This must exceed the limit in `src/offline/query-persister.ts`. */
const DATABASE_SIZE_MB = 100;

/** Raises the size limit of AsyncStorage's database on Android. */
function withStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    ),
  }));
}

module.exports = { withStorageSize };
