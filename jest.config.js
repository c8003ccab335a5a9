// The screens under React Native's own iOS and Android code, with stand-ins handed in.
module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/nativeParts.ts'],
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|uuid))',
      // Babel's own presets must stay untransformed, or loading them is a circular dependency.
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
