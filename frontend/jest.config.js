// Leaves Node's fetch in place, which carries the tests' requests to a real server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

const UNTRANSPILED = [
  "@expo",
  "@react-native",
  "@react-navigation",
  "@reduxjs",
  "expo",
  "fast-check",
  "immer",
  "pure-rand",
  "react-native",
  "react-redux",
  "standard-navigation",
  "temporal-",
];

function project(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/**/*.test.ts?(x)"],
    resolver: "react-native-reanimated/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED.join("|")})`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  projects: [project("ios"), project("android")],
  // The first test of a run also compiles React Native.
  testTimeout: 120_000,
};
