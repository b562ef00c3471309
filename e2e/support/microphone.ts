import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

/** Options for `test.use` with which Chromium's microphone hears `text`, spoken in a loop. */
export function buildMicrophoneOptions(text) {
  async function provideLaunchOptions({launchOptions}, provide) {
    const directory = mkdtempSync(path.join(tmpdir(), 'speech-'));
    const speechPath = path.join(directory, 'speech.wav');
    const voiceArguments = ['-v', 'en-us+klatt', '-s', '130'];
    execFileSync('espeak-ng', [...voiceArguments, '-w', speechPath, '--stdin'], {input: text});
    await provide({
      ...launchOptions,
      args: [
        ...(launchOptions.args ?? []),
        '--use-fake-ui-for-media-stream',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${speechPath}`,
      ],
    });
    rmSync(directory, {recursive: true});
  }

  return {launchOptions: [provideLaunchOptions, {scope: 'worker'}]};
}
