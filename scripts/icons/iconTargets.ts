import fs from 'node:fs';
import path from 'node:path';

export interface IconTarget {
  outputPath: string;
  sizePx: number;
  /** CSS declarations for the logo's `img` element, which fills the output image. */
  css: string;
}

interface AppIconSet {
  images: {filename: string; size: string; scale: string}[];
}

const IOS_ASSET_DIRECTORY = path.resolve(
  __dirname,
  '../../ios/Wheeltrack/Images.xcassets',
);
const ANDROID_MAIN_DIRECTORY = path.resolve(
  __dirname,
  '../../android/app/src/main',
);

const LAUNCH_LOGO_SIZE_PT = 160;
const ANDROID_SCALE_BY_DENSITY = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

// Chromium writes a fully opaque image without an alpha channel, as the App Store requires.
const OPAQUE_CSS = 'background: black;';
// Keeps the logo inside the 66 dp circle that no launcher mask clips.
const ADAPTIVE_CSS = 'padding: 21%;';

const ANDROID_ICONS = [
  {
    name: 'ic_launcher',
    sizeDp: 48,
    css: `${OPAQUE_CSS} padding: 6%; clip-path: inset(4% round 18%);`,
  },
  {
    name: 'ic_launcher_round',
    sizeDp: 48,
    css: `${OPAQUE_CSS} padding: 10%; clip-path: circle(46%);`,
  },
  {name: 'ic_launcher_foreground', sizeDp: 108, css: ADAPTIVE_CSS},
  {
    name: 'ic_launcher_monochrome',
    sizeDp: 108,
    css: `${ADAPTIVE_CSS} filter: brightness(0);`,
  },
];

export function listIosTargets(): IconTarget[] {
  const iconSetDirectory = path.join(IOS_ASSET_DIRECTORY, 'AppIcon.appiconset');
  const iconSet: AppIconSet = JSON.parse(
    fs.readFileSync(path.join(iconSetDirectory, 'Contents.json'), 'utf8'),
  );
  const appIcons = iconSet.images.map(({filename, size, scale}) => ({
    outputPath: path.join(iconSetDirectory, filename),
    // `size` has the form "83.5x83.5" and `scale` the form "2x".
    sizePx: parseFloat(size) * parseFloat(scale),
    css: OPAQUE_CSS,
  }));
  const launchLogos = [2, 3].map(scale => ({
    outputPath: path.join(
      IOS_ASSET_DIRECTORY,
      `LaunchLogo.imageset/logo-${scale}x.png`,
    ),
    sizePx: LAUNCH_LOGO_SIZE_PT * scale,
    css: OPAQUE_CSS,
  }));
  return [...appIcons, ...launchLogos];
}

export function listAndroidTargets(): IconTarget[] {
  const launcherIcons = Object.entries(ANDROID_SCALE_BY_DENSITY).flatMap(
    ([density, scale]) =>
      ANDROID_ICONS.map(({name, sizeDp, css}) => ({
        outputPath: path.join(
          ANDROID_MAIN_DIRECTORY,
          `res/mipmap-${density}/${name}.png`,
        ),
        sizePx: sizeDp * scale,
        css,
      })),
  );
  const playStoreIcon = {
    outputPath: path.join(ANDROID_MAIN_DIRECTORY, 'ic_launcher-playstore.png'),
    sizePx: 512,
    css: OPAQUE_CSS,
  };
  return [...launcherIcons, playStoreIcon];
}
