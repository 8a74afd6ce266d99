import {execFileSync} from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const PLATFORMS = ['ios', 'android'] as const;

export type Platform = (typeof PLATFORMS)[number];

const CLI_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/react-native/cli.js',
);

/** Runs the React Native CLI and returns its standard output. Throws on a non-zero exit code. */
export function runReactNativeCli(cliArguments: string[]): string {
  return execFileSync(process.execPath, [CLI_PATH, ...cliArguments], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
  });
}
