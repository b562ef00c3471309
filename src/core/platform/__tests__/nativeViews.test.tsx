import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {PlatformContext} from '@shared/hooks/usePlatform';
import {i18n} from '@shared/i18n';
import {createFakePlatform} from '@testing/fakePlatform';

import {DateTimeDialog} from '../DateTimeDialog';
import {WebPage} from '../WebPage';

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const PICKED_DATE = new Date(2040, 0, 9);

function renderDialog(operatingSystem) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  const platform = createFakePlatform(null);
  const callbacks = {onConfirm: jest.fn(), onCancel: jest.fn()};
  const buildDialog = () => (
    <PlatformContext value={platform}>
      <DateTimeDialog mode="date" title="Date" value={new Date(2040, 0, 1)} {...callbacks} />
    </PlatformContext>
  );
  render(buildDialog());
  return {...callbacks, renderAgain: () => screen.rerender(buildDialog())};
}

describe('DateTimeDialog on Android', () => {
  it('confirms the picked date', () => {
    const {onConfirm} = renderDialog('android');

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, PICKED_DATE);

    expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE);
  });

  it.each(['onDismiss', 'onError'])('cancels after %s', callbackName => {
    const {onCancel} = renderDialog('android');

    DateTimePickerAndroid.open.mock.lastCall[0][callbackName]();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('is not reopened when its parent renders', () => {
    const {renderAgain} = renderDialog('android');

    renderAgain();

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

describe('DateTimeDialog on iOS', () => {
  it('confirms the picked date on Done', () => {
    const {onConfirm} = renderDialog('ios');
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, PICKED_DATE);

    fireEvent.press(screen.getByRole('button', {name: i18n.t('actions.done')}));

    expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
  });

  it('cancels on Close', () => {
    const {onCancel} = renderDialog('ios');

    fireEvent.press(screen.getByRole('button', {name: i18n.t('actions.close')}));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});

it.each(['error', 'httpError', 'contentProcessDidTerminate', 'renderProcessGone'])(
  'reports the %s event of a web page as an error',
  eventName => {
    const onError = jest.fn();
    render(<WebPage url="https://pay.example" onLoadEnd={jest.fn()} onError={onError} />);

    fireEvent(screen.UNSAFE_getByType('WebView'), eventName);

    expect(onError).toHaveBeenCalledTimes(1);
  },
);
