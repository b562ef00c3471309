import type {ReactElement} from 'react';

import type {WebPageProps} from '@shared/types/platform';

const FRAME_STYLE = {flex: 1, border: 0};

export function WebPage({url, onLoadEnd, onError}: WebPageProps): ReactElement {
  return <iframe title={url} src={url} onLoad={onLoadEnd} onError={onError} style={FRAME_STYLE} />;
}
