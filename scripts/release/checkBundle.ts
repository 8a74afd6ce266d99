import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import {
  PROJECT_DIRECTORY,
  runReactNativeCli,
  type Platform,
} from './reactNativeCli';

const FORBIDDEN_DIRECTORIES = [
  'dev',
  'test',
  'node_modules/react-native-web',
].map(directory => path.join(PROJECT_DIRECTORY, directory, path.sep));

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(
  platform: Platform,
  bundlePath: string,
  sourceMapPath: string,
): void {
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also leave minification to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function findForbiddenSources(sourceMapPath: string): string[] {
  const sourceMap: {sources: string[]} = JSON.parse(
    fs.readFileSync(sourceMapPath, 'utf8'),
  );
  return sourceMap.sources.filter(sourcePath =>
    FORBIDDEN_DIRECTORIES.some(directory => sourcePath.startsWith(directory)),
  );
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = require.resolve(
    `hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`,
  );
  // -w omits the warnings about globals that React Native defines at run time.
  execFileSync(
    hermescPath,
    ['-emit-binary', '-O', '-w', `-out=${bytecodePath}`, bundlePath],
    {stdio: 'inherit'},
  );
}

function formatFileSize(filePath: string): string {
  return `${(fs.statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

/** Throws unless the release bundle builds, has no development code and compiles to bytecode. */
export function checkBundle(platform: Platform, outputDirectory: string): void {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = path.join(outputDirectory, `${platform}.js.map`);
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);

  buildBundle(platform, bundlePath, sourceMapPath);

  const forbiddenSources = findForbiddenSources(sourceMapPath);
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code:\n${forbiddenSources.join('\n')}`,
    );
  }

  compileBytecode(bundlePath, bytecodePath);
  console.log(
    `${platform}: JavaScript ${formatFileSize(bundlePath)}, Hermes bytecode ${formatFileSize(bytecodePath)}`,
  );

  if (fs.readFileSync(bundlePath, 'utf8').includes('wheeltrack.invalid')) {
    console.warn(
      `${platform}: set RELEASE_BACKEND_URL in src/config/backendUrl.ts before a store build`,
    );
  }
}
