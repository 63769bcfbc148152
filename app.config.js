const { ABSENT_ON_TV } = require("./plugins/tv/absentModules");

const TV_PLUGIN = ["@react-native-tvos/config-tv", { androidTVBanner: "./assets/images/tv-banner.png" }];

/** app.json describes the phone app. With EXPO_TV=1 this turns it into the TV app. */
module.exports = ({ config }) => {
  if (process.env.EXPO_TV !== "1") return config;
  const plugins = config.plugins.filter((plugin) => !ABSENT_ON_TV.includes([plugin].flat()[0]));
  const permissions = config.android.permissions.filter((name) => /INTERNET|NETWORK_STATE/.test(name));
  return {
    ...config,
    orientation: "landscape",
    android: {
      ...config.android,
      permissions,
      blockedPermissions: [
        ...config.android.blockedPermissions,
        ...config.android.permissions.filter((name) => !permissions.includes(name)),
      ],
    },
    plugins: [...plugins, TV_PLUGIN],
  };
};
