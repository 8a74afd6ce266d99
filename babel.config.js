const fs = require('node:fs');
const path = require('node:path');

const SOURCE_DIRECTORY = path.join(__dirname, 'src');
const WORKLET_PATTERN = /'worklet'|'react-native-reanimated'/;

/** React Compiler can move a callback out of a worklet, which crashes on a phone and nowhere else. */
function canUseReactCompiler(fileName) {
  return (
    fileName.startsWith(SOURCE_DIRECTORY) &&
    !WORKLET_PATTERN.test(fs.readFileSync(fileName, 'utf8'))
  );
}

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['babel-plugin-react-compiler', {sources: canUseReactCompiler}],
    [
      'module-resolver',
      {root: [SOURCE_DIRECTORY], extensions: ['.ts', '.tsx']},
    ],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
