// Renders the app icons, splash logos and widget marks of both platforms from one SVG.
import {Buffer} from 'node:buffer';
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const ICON_SVG = readFileSync('server/src/dealwave/static/icon.svg', 'utf8');
const SQUARE_SVG = ICON_SVG.replace(/ rx="[^"]*"/, '');
const WAVE_SVG = ICON_SVG.replace(/<rect[^>]*>/, '');

const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = [2, 3];
const IOS_ICON_SIZE_PX = 1024;

// Sizes are in density-independent points. Android masks the padding away.
const LEGACY_ICON = {svg: ICON_SVG, size: 44, padding: 2};
const ADAPTIVE_FOREGROUND = {svg: WAVE_SVG, size: 72, padding: 18};
const IOS_SPLASH_LOGO = {svg: WAVE_SVG, size: 160};
const ANDROID_SPLASH_LOGO = {...IOS_SPLASH_LOGO, padding: 64};
const WIDGET_MARK = {svg: ICON_SVG, size: 20};

async function writePng(outputPath, {svg, size, padding = 0, isOpaque = false}, scale = 1) {
  const margin = padding * scale;
  const image = sharp(Buffer.from(svg))
    .resize(size * scale)
    .extend({top: margin, right: margin, bottom: margin, left: margin, background: 'transparent'});
  mkdirSync(path.dirname(outputPath), {recursive: true});
  await (isOpaque ? image.removeAlpha() : image).toFile(outputPath);
}

async function writeAndroidImage(type, name, image) {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writePng(`android/app/src/main/res/${type}-${density}/${name}.png`, image, scale);
  }
}

function writeCatalogContents(directory, images) {
  const contents = {images, info: {author: 'xcode', version: 1}};
  writeFileSync(`${directory}/Contents.json`, `${JSON.stringify(contents, null, 2)}\n`);
}

async function writeIosImage(directory, image) {
  const entries = [];
  for (const scale of IOS_SCALES) {
    const filename = `image@${scale}x.png`;
    await writePng(`${directory}/${filename}`, image, scale);
    entries.push({filename, idiom: 'universal', scale: `${scale}x`});
  }
  writeCatalogContents(directory, entries);
}

async function writeIosIcon(directory) {
  const size = IOS_ICON_SIZE_PX;
  // The App Store refuses a default icon that has an alpha channel.
  await writePng(`${directory}/default.png`, {svg: SQUARE_SVG, size, isOpaque: true});
  await writePng(`${directory}/dark.png`, {svg: WAVE_SVG, size});
  const entry = {idiom: 'universal', platform: 'ios', size: `${size}x${size}`};
  writeCatalogContents(directory, [
    {...entry, filename: 'default.png'},
    {...entry, filename: 'dark.png', appearances: [{appearance: 'luminosity', value: 'dark'}]},
  ]);
}

await writeAndroidImage('mipmap', 'ic_launcher', LEGACY_ICON);
await writeAndroidImage('mipmap', 'ic_launcher_foreground', ADAPTIVE_FOREGROUND);
await writeAndroidImage('drawable', 'splash_logo', ANDROID_SPLASH_LOGO);
await writeAndroidImage('drawable', 'widget_mark', WIDGET_MARK);
await writeIosIcon('ios/Dealwave/Images.xcassets/AppIcon.appiconset');
await writeIosImage('ios/Dealwave/Images.xcassets/SplashLogo.imageset', IOS_SPLASH_LOGO);
await writeIosImage('ios/DealwaveWidgets/Images.xcassets/Mark.imageset', WIDGET_MARK);
