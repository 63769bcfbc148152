module.exports = ({ ios }) => ({
  type: "watch-widget",
  name: "Complications",
  displayName: "GA Weather",
  bundleIdentifier: ".watch.complications",
  deploymentTarget: "10.0",
  entitlements: { "com.apple.security.application-groups": [`group.${ios.bundleIdentifier}`] },
});
