import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, waitFor} from '@testing-library/react-native';
import {Profiler} from 'react';
import {measureRenders} from 'reassure';

import {api} from '@core/api/generated';
import {HintProvider} from '@core/hints/HintProvider';
import {CurrentUserContext} from '@core/session/useCurrentUser';
import {AppProviders} from '@navigation/AppProviders';

import {buildUser} from './builders';
import {startRuntime} from './runtime';

const Stack = createNativeStackNavigator();
const USER = buildUser();

async function waitUntilIdle({store}) {
  await waitFor(() => {
    expect(store.getState().queue.operations).toEqual([]);
    expect(store.dispatch(api.util.getRunningQueriesThunk())).toEqual([]);
  });
  // Redux Toolkit notifies subscribers of a finished request on the next frame.
  await act(() => new Promise(requestAnimationFrame));
}

/**
 * Records `scenario` with Reassure, and returns the number of commits of `element` that it causes,
 * from a loaded screen until every request has been answered.
 */
export async function countScenarioRenders(element, scenario) {
  const runtime = await startRuntime();
  const onRender = jest.fn();

  function ScreenWrapper({children}) {
    return (
      <AppProviders runtime={runtime}>
        <CurrentUserContext value={USER}>
          <NavigationContainer>
            <HintProvider>
              <Stack.Navigator>
                <Stack.Screen name="Measured">{() => children}</Stack.Screen>
              </Stack.Navigator>
            </HintProvider>
          </NavigationContainer>
        </CurrentUserContext>
      </AppProviders>
    );
  }

  await measureRenders(
    <Profiler id="scenario" onRender={onRender}>
      {element}
    </Profiler>,
    {
      wrapper: ScreenWrapper,
      runs: 1,
      warmupRuns: 0,
      // Only the Reassure CLI creates the results directory.
      writeFile: 'REASSURE_OUTPUT_FILE' in process.env,
      async scenario() {
        await waitUntilIdle(runtime);
        await waitUntilIdle(runtime);
        onRender.mockClear();
        await scenario();
        await waitUntilIdle(runtime);
      },
    },
  );
  return onRender.mock.calls.length;
}
