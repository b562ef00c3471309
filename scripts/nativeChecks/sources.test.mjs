import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage} from '@ast-grep/napi';
import assert from 'node:assert/strict';
import {test} from 'node:test';

import {concatenateFiles, listCaptures, listFiles, readText} from './files.mjs';

const SNAPSHOT_FIELDS = listCaptures(
  readText('src/shared/types/platform/widgets.ts'),
  /^ {2}(\w+): .*;$/gm,
);

registerDynamicLanguage({kotlin, swift});

/** The parser represents a missing token as an empty node. */
function listErrorNodes(node) {
  const isError = node.kind() === 'ERROR' || node.text() === '';
  return isError ? [node] : node.children().flatMap(listErrorNodes);
}

function listSyntaxErrors(language, pattern) {
  return listFiles(pattern).flatMap(filePath => {
    const errorNodes = listErrorNodes(parse(language, readText(filePath)).root());
    return errorNodes.map(node => `${filePath}:${node.range().start.line + 1}`);
  });
}

test('the Kotlin sources parse', () => {
  assert.deepEqual(listSyntaxErrors('kotlin', 'android/*.kt'), []);
});

test('the Swift sources parse', () => {
  assert.deepEqual(listSyntaxErrors('swift', 'ios/*.swift'), []);
});

test('Kotlin decodes the fields of the widget snapshot', () => {
  const source = concatenateFiles('android/*/WidgetSnapshot.kt');

  assert.deepEqual(listCaptures(source, /json\.\w+\("(\w+)"\)/g), SNAPSHOT_FIELDS);
});

test('Swift decodes the fields of the widget snapshot', () => {
  const source = readText('ios/DealwaveWidgets/WidgetSnapshot.swift');

  assert.deepEqual(listCaptures(source, /^ {2}let (\w+):/gm), SNAPSHOT_FIELDS);
});
