import type {ReactElement} from 'react';
import {WebView} from 'react-native-webview';

import type {WebPageProps} from '@shared/types/platform';

export function WebPage({url, onLoadEnd, onError}: WebPageProps): ReactElement {
  return (
    <WebView source={{uri: url}} onLoadEnd={onLoadEnd} onError={onError} onHttpError={onError} />
  );
}
