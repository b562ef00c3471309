import type {ReactElement} from 'react';
import {WebView} from 'react-native-webview';

import type {WebPageProps} from '@shared/types/platform';

// iOS also checks iframes against this list, and the default refuses those with inline content.
const ALLOWED_ORIGINS = ['https://*', 'http://*', 'about:srcdoc'];

export function WebPage({url, onLoadEnd, onError}: WebPageProps): ReactElement {
  return (
    <WebView
      source={{uri: url}}
      originWhitelist={ALLOWED_ORIGINS}
      onLoadEnd={onLoadEnd}
      onError={onError}
      onHttpError={onError}
      // The system can kill the page's process while another app is in front, which blanks it.
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
