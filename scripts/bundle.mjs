// Builds the release JavaScript bundle of each platform and compiles it as the native build does.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BUNDLE_BYTES = 6_000_000;
const UNSHIPPED_DIRECTORIES = ['dev', 'e2e', 'testing'];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC = path.join('node_modules/hermes-compiler/hermesc', HERMESC_PATHS[process.platform]);

function listUnshippedSources(sourceMapPath) {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources.filter(source =>
    UNSHIPPED_DIRECTORIES.includes(path.relative('.', source).split(path.sep)[0]),
  );
}

function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const options = [
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ];
  execFileSync('react-native', ['bundle', ...options]);
  execFileSync(HERMESC, ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath]);

  const unshippedSources = listUnshippedSources(sourceMapPath);
  if (unshippedSources.length > 0) {
    throw new Error(`${platform} bundle contains ${unshippedSources.join(', ')}`);
  }
  const {size} = statSync(bundlePath);
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  }
  process.stdout.write(`${platform}: ${(size / 1e6).toFixed(2)} MB of JavaScript\n`);
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
['ios', 'android'].forEach(buildBundle);
