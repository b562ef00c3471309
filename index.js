import {AppRegistry} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {createNativePlatform} from '@core/platform';
import {getApiUrl} from '@core/platform/apiUrl';

import {App} from './App';
import {name as appName} from './app.json';

const apiUrl = getApiUrl();
const platform = createNativePlatform();

function PhoneApp() {
  return (
    <SafeAreaProvider>
      <App apiUrl={apiUrl} platform={platform} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => PhoneApp);
