import fs from 'node:fs';
import path from 'node:path';

import {
  PLATFORMS,
  PROJECT_DIRECTORY,
  runReactNativeCli,
  type Platform,
} from './reactNativeCli';

interface CliConfig {
  dependencies: Record<
    string,
    {platforms: Record<Platform, object | null>} | undefined
  >;
}

interface Lockfile {
  packages: Record<string, {dev?: boolean}>;
}

function hasNativeCode(packageDirectory: string): boolean {
  // The lockfile also lists optional packages that are not installed on this operating system.
  return (
    fs.existsSync(packageDirectory) &&
    fs
      .readdirSync(packageDirectory)
      .some(name => name === 'android' || name.endsWith('.podspec'))
  );
}

/** Reads the lockfile to include transitive dependencies, which autolinking omits. */
function listNativePackageNames(): string[] {
  const lockfile: Lockfile = JSON.parse(
    fs.readFileSync(path.join(PROJECT_DIRECTORY, 'package-lock.json'), 'utf8'),
  );
  return Object.keys(lockfile.packages)
    .filter(
      packagePath =>
        packagePath.startsWith('node_modules/') &&
        !lockfile.packages[packagePath].dev &&
        hasNativeCode(path.join(PROJECT_DIRECTORY, packagePath)),
    )
    .map(packagePath => packagePath.replace('node_modules/', ''))
    .filter(packageName => packageName !== 'react-native');
}

/** Throws unless every production package with native code autolinks on both platforms. */
export function checkAutolinking(): void {
  const config: CliConfig = JSON.parse(runReactNativeCli(['config']));
  const packageNames = listNativePackageNames();

  for (const platform of PLATFORMS) {
    const unlinkedNames = packageNames.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    if (unlinkedNames.length > 0) {
      throw new Error(
        `Native packages do not autolink on ${platform}: ${unlinkedNames.join(', ')}`,
      );
    }
    console.log(`${platform}: ${packageNames.length} native packages autolink`);
  }
}
