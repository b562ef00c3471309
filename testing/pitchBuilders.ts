import {createId} from '@shared/utils/ids';

export function buildPlayback() {
  const directory = `/media/${createId()}`;
  return {
    playlistUrl: `${directory}/pitch.m3u8`,
    posterUrl: `${directory}/poster.jpg`,
    durationSec: 15,
  };
}
