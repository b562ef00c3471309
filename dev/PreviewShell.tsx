import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import axios from 'axios';
import {useState, type ReactElement} from 'react';
import {KEY_PREFIX} from 'redux-persist';

import {CACHE_PERSIST_KEY} from '@core/api/baseApi';
import type {SessionTokens} from '@shared/types/platform';

import accounts from './accounts.json';
import {API_URL, INBOX_URL} from './addresses';
import {sendCannedPush} from './FakePush';
import {tokenStorage} from './standIns/tokenStorage';
import {WidgetPreview} from './WidgetPreview';

/** The phone frame with the account switcher and other development controls beside it. */
export function PreviewShell(): ReactElement {
  const [frameUrl, setFrameUrl] = useState(window.location.href);

  async function switchAccount(email: string, password: string): Promise<void> {
    setFrameUrl('about:blank');
    const body = {email, password, deviceName: 'Browser preview'};
    const response = await axios.post<SessionTokens>(`${API_URL}/auth/login`, body);
    await tokenStorage.saveTokens(response.data);
    await createAsyncStorage('dealwave').removeItem(`${KEY_PREFIX}${CACHE_PERSIST_KEY}`);
    setFrameUrl('/');
  }

  return (
    <div className="shell">
      <iframe
        name="phone"
        title="Dealwave"
        src={frameUrl}
        allow="microphone; autoplay; clipboard-write"
      />
      <aside>
        <h2>Sign in as</h2>
        {accounts.map(({email, password, name, role, tenantName}) => (
          <button key={email} type="button" onClick={() => switchAccount(email, password)}>
            {name}
            <small>
              {role} · {tenantName}
            </small>
          </button>
        ))}
        <h2>Tools</h2>
        <a href={INBOX_URL} target="_blank" rel="noreferrer">
          Open the inbox
        </a>
        <a href={`${API_URL}/apply/northline`} target="_blank" rel="noreferrer">
          Open the application form
        </a>
        <button type="button" onClick={sendCannedPush}>
          Send a push message
        </button>
      </aside>
      <WidgetPreview />
    </div>
  );
}
