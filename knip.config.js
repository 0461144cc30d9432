export default {
  ignoreExportsUsedInFile: true,
  workspaces: {
    '.': {
      entry: [
        'bench/**/*.bench.ts',
        'bench/servers/{baseline,triplicate}.ts',
        'e2e/screenshots/*.shots.ts',
        'scripts/*.ts',
      ],
      paths: {
        '@/*': ['./mobile/*'],
      },
    },
    domain: {
      includeEntryExports: true,
    },
    server: {
      includeEntryExports: true,
      // PDFs read these font files by path.
      ignoreDependencies: ['@expo-google-fonts/.*'],
    },
    office: {
      entry: ['src/**/main.tsx'],
    },
    mobile: {
      // Run from the root, this config can't find the app's, and warns.
      metro: { config: [] },
      entry: ['metro.config.js', 'dev/preview.ts', '**/*.renders.tsx', '**/*.test.{ts,tsx}'],
      // react-native-gifted-charts needs it and doesn't declare it.
      ignoreDependencies: ['tslib'],
    },
  },
};
