const {spawnSync} = require('node:child_process');
const {getDefaultConfig} = require('@react-native/metro-config');

// Gradle and Xcode start Metro without going through an npm script.
const rules = spawnSync(
  process.execPath,
  [require.resolve('tsx/cli'), 'scripts/rules/main.ts', '--if-missing'],
  {
    cwd: __dirname,
    encoding: 'utf8',
  },
);
if (rules.status !== 0) {
  throw new Error(rules.stderr);
}

module.exports = getDefaultConfig(__dirname);
