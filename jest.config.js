const expoPreset = require("jest-expo/jest-preset");

module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/app", "<rootDir>/src", "<rootDir>/test"],
  testMatch: ["**/*.test.ts", "**/*.test.tsx"],
  setupFiles: ["<rootDir>/test/setupNativeModules.ts"],
  moduleNameMapper: {
    // The entry that Metro bundles. The CommonJS build warns about its outdated JSX transform.
    "^react-native-draggable-flatlist$": "react-native-draggable-flatlist/src",
  },
  // immer's React Native entry is an ES module, so it joins the packages that are transformed.
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", "(?!(immer|"),
  ),
  // With a cold cache, the first test that mounts the routes also transforms every module of the app.
  testTimeout: 180_000,
};
