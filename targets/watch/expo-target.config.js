module.exports = ({ ios }) => ({
  type: "watch",
  name: "Watch",
  displayName: "GA Weather",
  bundleIdentifier: ".watch",
  deploymentTarget: "10.0",
  icon: "../../assets/images/icon.png",
  frameworks: ["WatchConnectivity", "WidgetKit"],
  entitlements: { "com.apple.security.application-groups": [`group.${ios.bundleIdentifier}`] },
});
