import {renderAsync, userEvent} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {AppProviders} from '@navigation/AppProviders';
import {RootNavigator} from '@navigation/RootNavigator';

import {startRuntime} from './runtime';

/** Renders the whole app, launched by the deep link `path` if given. Options: `startRuntime`. */
export async function renderApp({path, ...runtimeOptions} = {}) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `dealwave://${path}` : null);
  const runtime = await startRuntime(runtimeOptions);
  await renderAsync(
    <AppProviders runtime={runtime}>
      <RootNavigator />
    </AppProviders>,
  );
  return {...runtime, user: userEvent.setup()};
}
