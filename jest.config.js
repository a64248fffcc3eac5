// Toronto has daylight-saving transitions, which the date tests depend on.
process.env.TZ = 'America/Toronto';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'fluentui-emoji',
  'lucide-react-native',
  'lucide-static',
  'standard-navigation',
];

module.exports = {
  testTimeout: 120000,
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/adapters/'],
      transformIgnorePatterns: [
        '/node_modules/(?!expo/virtual/|fontkit/|brotli/|dfa/|restructure/|unicode-(properties|trie)/)',
      ],
    },
    {
      displayName: 'phone',
      preset: 'jest-expo',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.tsx', '**/test/adapters/**/*.test.ts'],
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setup.ts'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
    },
  ],
};
