import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {readdirSync} from 'node:fs';
import {test} from 'node:test';

import {listMissing, readText} from './files.mjs';

const config = JSON.parse(execFileSync('react-native', ['config']));
const {dependencies} = JSON.parse(readText('package.json'));
const nativeLibraries = Object.keys(dependencies)
  .filter(name => name !== 'react-native')
  .filter(name =>
    readdirSync(`node_modules/${name}`).some(fileName => fileName.endsWith('.podspec')),
  );

for (const platform of ['android', 'ios']) {
  test(`every native library is autolinked on ${platform}`, () => {
    const linkedLibraries = Object.values(config.dependencies)
      .filter(({platforms}) => platforms[platform])
      .map(({name}) => name);

    assert.deepEqual(listMissing(nativeLibraries, linkedLibraries), []);
  });
}
