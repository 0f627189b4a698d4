const path = require("node:path");

const { getConfig } = require("expo/config");

// The app's own configuration, plus the browser preview. Native builds never read this file.
const { name, slug, version, scheme, userInterfaceStyle, platforms } = getConfig(
  path.dirname(__dirname),
).exp;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: [...platforms, "web"],
  web: { output: "single" },
};
