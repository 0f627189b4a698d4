jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

// expo-router's testing library installs Reanimated's mock, which lacks this hook.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));

// react-native-draggable-flatlist still reads InteractionManager. Other warnings pass through.
jest.mock("react-native/Libraries/Utilities/warnOnce", () => {
  const { default: warnOnce } = jest.requireActual("react-native/Libraries/Utilities/warnOnce");
  return {
    __esModule: true,
    default(key: string, message: string) {
      if (key !== "interaction-manager-deprecated") warnOnce(key, message);
    },
  };
});
