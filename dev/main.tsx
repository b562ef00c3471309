import {createRoot} from 'react-dom/client';

import {PhonePreview} from './PhonePreview';
import {PreviewShell} from './PreviewShell';
import {applyBrowserFontScale} from './standIns/fontScale';
import {forwardNetworkEvents} from './standIns/networkEvents';
import {completeReactNativeWeb} from './standIns/reactNativeWeb';
import './preview.css';

const MAX_PHONE_WIDTH = 500;

completeReactNativeWeb();
applyBrowserFontScale();
forwardNetworkEvents();

const rootElement = document.getElementById('root');
if (rootElement) {
  // A wide window shows the shell, which loads this page again in a phone-sized frame.
  const isPhoneSized = window.innerWidth <= MAX_PHONE_WIDTH;
  createRoot(rootElement).render(isPhoneSized ? <PhonePreview /> : <PreviewShell />);
}
