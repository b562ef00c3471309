import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {rmSync} from 'node:fs';
import {test} from 'node:test';

import {concatenateFiles, listCaptures, listMissing, readText} from './files.mjs';

const OUTPUT_DIRECTORY = 'build/codegen';
// The CLI always uses this Java package; the Gradle plugin uses `javaPackageName`.
const JAVA_DIRECTORY = `${OUTPUT_DIRECTORY}/android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs`;
const IOS_DIRECTORY = `${OUTPUT_DIRECTORY}/build/generated/ios/ReactCodegen`;
const OBJC_METHOD = /^- \([^)]+\)(\w+)/gm;

const {name, jsSrcsDir, android, ios} = JSON.parse(readText('package.json')).codegenConfig;

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
execFileSync('react-native', ['codegen', '--platform=all', `--outputPath=${OUTPUT_DIRECTORY}`]);

for (const moduleName of listCaptures(concatenateFiles(jsSrcsDir), /<Spec>\('(\w+)'\)/g)) {
  const specName = `Native${moduleName}Spec`;

  test(`${moduleName} implements its generated spec in Kotlin`, () => {
    const spec = readText(`${JAVA_DIRECTORY}/${specName}.java`);
    const source = concatenateFiles(`android/*/${moduleName}Module.kt`);
    const methodNames = listCaptures(spec, /abstract \w+ (\w+)\(/g);

    assert.ok(source.includes(`import ${android.javaPackageName}.${specName}`));
    assert.deepEqual(listMissing(methodNames, listCaptures(source, /override fun (\w+)/g)), []);
  });

  test(`${moduleName} is registered on Android`, () => {
    assert.ok(concatenateFiles('android/*/AppModulesPackage.kt').includes(`${specName}.NAME`));
  });

  test(`${moduleName} implements its generated spec in Objective-C++`, () => {
    const header = readText(`${IOS_DIRECTORY}/${name}/${name}.h`);
    const [spec] = header.match(new RegExp(`@protocol ${specName} .*?@end`, 's'));
    const source = concatenateFiles(`ios/*/${ios.modulesProvider[moduleName]}.mm`);
    const methodNames = listCaptures(spec, OBJC_METHOD);

    assert.ok(source.includes(`${specName}JSI`));
    assert.deepEqual(listMissing(methodNames, listCaptures(source, OBJC_METHOD)), []);
  });
}
