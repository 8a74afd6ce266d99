import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import {checkAutolinking} from './checkAutolinking';
import {checkBundle} from './checkBundle';
import {PLATFORMS} from './reactNativeCli';

checkAutolinking();

const outputDirectory = fs.mkdtempSync(
  path.join(os.tmpdir(), 'wheeltrack-release-'),
);
try {
  for (const platform of PLATFORMS) {
    checkBundle(platform, outputDirectory);
  }
} finally {
  fs.rmSync(outputDirectory, {recursive: true});
}
