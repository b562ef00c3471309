import noop from 'lodash-es/noop';

import type {PlatformServices} from '@shared/types/platform';

import {createFakePush} from '../FakePush';
import {createAudioServices} from './audioServices';
import {DateTimeDialog} from './DateTimeDialog';
import {device} from './device';
import {files} from './files';
import {Gradient} from './Gradient';
import {pickers} from './pickers';
import {sharing} from './sharing';
import {tokenStorage} from './tokenStorage';
import {WebPage} from './WebPage';
import {createWidgetServices} from './widgetServices';

export function createBrowserPlatform(): PlatformServices {
  return {
    ...createAudioServices(),
    ...createWidgetServices(),
    push: createFakePush(),
    haptics: {playFeedback: noop},
    tokenStorage,
    device,
    files,
    pickers,
    sharing,
    Gradient,
    WebPage,
    DateTimeDialog,
  };
}
