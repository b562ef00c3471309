import assert from 'node:assert/strict';
import {test} from 'node:test';

import {
  concatenateFiles,
  listCaptures,
  listFiles,
  listMissing,
  readText,
  readXml,
} from './files.mjs';

const NAMESPACE = 'com.dealwave.app';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';
// RemoteViews inflates only the classes that its documentation lists; check it before adding one.
const REMOTE_VIEW_CLASSES = ['FrameLayout', 'ImageView', 'LinearLayout', 'TextView'];

/** `pattern` captures a resource's type and name; the result holds `type/name`. */
function listResourceNames(text, pattern) {
  return Array.from(text.matchAll(pattern), ([, type, name]) => `${type}/${name}`);
}

const xmlText = concatenateFiles('android/*.xml');
const definedResources = [
  ...listResourceNames(listFiles(RESOURCE_DIRECTORY).join('\n'), /res\/([a-z]+)[^/]*\/(\w+)/g),
  ...listResourceNames(xmlText, /<(color|dimen|string|style) name="([\w.]+)"/g),
  ...listResourceNames(xmlText, /@\+(id)\/(\w+)/g),
];

test('the manifest and resources are well-formed', () => {
  assert.doesNotThrow(() => listFiles('android/*.xml').forEach(readXml));
});

test('the manifest and resources refer to existing resources', () => {
  // AppCompat defines the names that start with abc_.
  const references = listResourceNames(xmlText, /@([a-z]+)\/(?!abc_)([\w.]+)/g);

  assert.deepEqual(listMissing(references, definedResources), []);
});

test('the Kotlin sources refer to existing resources', () => {
  const references = listResourceNames(concatenateFiles('android/*.kt'), /[^.\w]R\.(\w+)\.(\w+)/g);

  assert.deepEqual(listMissing(references, definedResources), []);
});

test('the widget layouts use only classes that RemoteViews supports', () => {
  const layouts = concatenateFiles(`${RESOURCE_DIRECTORY}/layout/widget_*.xml`);

  assert.deepEqual(listMissing(listCaptures(layouts, /<([\w.]+)/g), REMOTE_VIEW_CLASSES), []);
});

test('the manifest refers to existing classes', () => {
  const manifest = readText('android/app/src/main/AndroidManifest.xml');
  const references = listCaptures(manifest, /android:name="(\.[\w.]+)"/g);
  const classNames = listFiles('android/*.kt')
    .map(readText)
    .flatMap(source => {
      const [packageName] = listCaptures(source, /^package (.+)$/gm);
      const relativePackage = packageName.replace(NAMESPACE, '');
      return listCaptures(source, /^class (\w+)/gm).map(name => `${relativePackage}.${name}`);
    });

  assert.deepEqual(listMissing(references, classNames), []);
});
