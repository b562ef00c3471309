import {PBXFileReference, XcodeProject} from '@bacons/xcode';
import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import plist from 'plist';

import {
  concatenateFiles,
  listCaptures,
  listFiles,
  listMissing,
  readText,
  readXml,
} from './files.mjs';

const PLIST_PATTERNS = ['ios/*.plist', 'ios/*.entitlements', 'ios/*.xcprivacy'];
const ICON_FONT_DIRECTORY = 'node_modules/@react-native-vector-icons/lucide/fonts';

const project = XcodeProject.open('ios/Dealwave.xcodeproj/project.pbxproj');
const {targets} = project.rootObject.props;
const [appTarget, widgetTarget] = targets;

function getFilePath(fileReference) {
  return path.relative('.', fileReference.getRealPath());
}

function listPhaseFiles(buildPhase) {
  return buildPhase.props.files.map(buildFile => getFilePath(buildFile.props.fileRef));
}

function listAbsentFiles(filePaths) {
  return filePaths.filter(filePath => !existsSync(filePath));
}

test('the property lists, storyboard and scheme are well-formed', () => {
  const filePaths = listFiles(...PLIST_PATTERNS, 'ios/*.storyboard', 'ios/*.xcscheme');

  assert.doesNotThrow(() => filePaths.forEach(readXml));
});

test('the property lists parse', () => {
  for (const filePath of listFiles(...PLIST_PATTERNS)) {
    assert.doesNotThrow(() => plist.parse(readText(filePath)), filePath);
  }
});

test('the Xcode project refers to existing files', () => {
  const filePaths = [...project.values()]
    .filter(object => PBXFileReference.is(object) && object.props.sourceTree === '<group>')
    .map(getFilePath)
    .filter(filePath => !filePath.startsWith('ios/Pods/'));

  assert.deepEqual(listAbsentFiles(filePaths), []);
});

test('the build settings refer to existing files', () => {
  const filePaths = targets
    .flatMap(target => target.props.buildConfigurationList.props.buildConfigurations)
    .map(configuration => configuration.props.buildSettings)
    .flatMap(settings => [settings.INFOPLIST_FILE, settings.CODE_SIGN_ENTITLEMENTS]);

  assert.deepEqual(listAbsentFiles(filePaths.map(filePath => `ios/${filePath}`)), []);
});

test('every source file belongs to a target', () => {
  const compiledFiles = targets.flatMap(target => listPhaseFiles(target.getSourcesBuildPhase()));

  assert.deepEqual(listMissing(listFiles('ios/*.swift', 'ios/*.mm'), compiledFiles), []);
});

test('the app embeds the widget extension', () => {
  const copyPhase = appTarget.props.buildPhases.find(({isa}) => isa === 'PBXCopyFilesBuildPhase');

  assert.ok(copyPhase.includesFile(widgetTarget.props.productReference));
});

test('the scheme refers to existing targets', () => {
  const scheme = concatenateFiles('ios/*.xcscheme');
  const references = listCaptures(scheme, /BlueprintIdentifier = "(\w+)"/g);
  const targetIds = targets.map(({uuid}) => uuid);

  assert.deepEqual(listMissing(references, targetIds), []);
});

test('UIAppFonts lists the bundled fonts', () => {
  const {UIAppFonts} = plist.parse(readText('ios/Dealwave/Info.plist'));
  const textFonts = listPhaseFiles(appTarget.getResourcesBuildPhase())
    .filter(filePath => filePath.startsWith('assets/fonts/'))
    .map(filePath => path.basename(filePath));

  assert.deepEqual(UIAppFonts.sort(), [...textFonts, ...readdirSync(ICON_FONT_DIRECTORY)].sort());
});

test('the asset catalogs refer to existing images', () => {
  const imagePaths = listFiles('ios/*set/Contents.json').flatMap(filePath => {
    const fileNames = listCaptures(readText(filePath), /"filename" ?: "(.+)"/g);
    return fileNames.map(fileName => path.join(path.dirname(filePath), fileName));
  });

  assert.deepEqual(listAbsentFiles(imagePaths), []);
});
