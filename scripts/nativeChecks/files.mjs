import {XMLParser} from 'fast-xml-parser';
import {execFileSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';

/** The files that match the Git `patterns`, without ignored ones such as Pods and build output. */
export function listFiles(...patterns) {
  const options = ['--cached', '--others', '--exclude-standard'];
  const output = execFileSync('git', ['ls-files', ...options, ...patterns], {encoding: 'utf8'});
  if (output === '') {
    throw new Error(`no file matches ${patterns.join(', ')}`);
  }
  return output.trim().split('\n').filter(existsSync);
}

export function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

export function concatenateFiles(...patterns) {
  return listFiles(...patterns)
    .map(readText)
    .join('\n');
}

/** Throws unless the file is well-formed XML. */
export function readXml(filePath) {
  try {
    return new XMLParser().parse(readText(filePath), true);
  } catch (cause) {
    throw new Error(`${filePath} is not well-formed XML`, {cause});
  }
}

/** The distinct values of the first capture group of `pattern`, sorted. */
export function listCaptures(text, pattern) {
  return [...new Set(Array.from(text.matchAll(pattern), match => match[1]))].sort();
}

export function listMissing(requiredValues, availableValues) {
  return requiredValues.filter(value => !availableValues.includes(value));
}
