import type {PlatformServices} from '@shared/types/platform';

import {createAudioServices} from './audioServices';
import {DateTimeDialog} from './DateTimeDialog';
import {device} from './device';
import {files} from './files';
import {Gradient} from './Gradient';
import {haptics} from './haptics';
import {pickers} from './pickers';
import {sharing} from './sharing';
import {createSocketPush} from './socketPush';
import {createTokenStorage} from './tokenStorage';
import {WebPage} from './WebPage';
import {createWidgetServices} from './widgetServices';

export function createNativePlatform(): PlatformServices {
  return {
    ...createAudioServices(),
    ...createWidgetServices(),
    push: createSocketPush(),
    tokenStorage: createTokenStorage(),
    device,
    haptics,
    files,
    pickers,
    sharing,
    Gradient,
    WebPage,
    DateTimeDialog,
  };
}
