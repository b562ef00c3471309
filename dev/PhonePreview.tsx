import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {SafeAreaFrameContext, SafeAreaInsetsContext} from 'react-native-safe-area-context';

import {useCurrentTime} from '@shared/hooks/useCurrentTime';

import {App} from '../App';
import {API_URL} from './addresses';
import {createBrowserPlatform} from './standIns';

const MIN_NOTCHED_HEIGHT = 700;
const NOTCHED_INSETS = {top: 47, bottom: 34, left: 0, right: 0};
const PLAIN_INSETS = {top: 24, bottom: 0, left: 0, right: 0};

const platform = createBrowserPlatform();

function StatusClock(): string {
  return format(useCurrentTime(10_000), 'H:mm');
}

/** The app with a phone's safe-area insets, status bar and home bar. */
export function PhonePreview(): ReactElement {
  const {width, height} = useWindowDimensions();
  const insets = height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : PLAIN_INSETS;
  return (
    <div className="phone">
      <SafeAreaFrameContext value={{x: 0, y: 0, width, height}}>
        <SafeAreaInsetsContext value={insets}>
          <App apiUrl={API_URL} platform={platform} />
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
      <div aria-hidden className="system-bar clock" style={{height: insets.top}}>
        <StatusClock />
      </div>
      {insets.bottom > 0 && <div className="system-bar home" />}
    </div>
  );
}
