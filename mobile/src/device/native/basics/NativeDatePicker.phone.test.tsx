import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { localDay } from '@porchlight/domain/age';

// Each library's own JavaScript runs. These play its native side.
const openPicker = jest.fn();
NativeModules.RNDatePicker = {
  openPicker,
  addListener() {},
  removeListeners() {},
};
const { NativeDatePicker } = require('./NativeDatePicker');

const press = name => fireEvent.press(screen.getByRole('button', { name }));
const emit = (event, values?) =>
  act(() =>
    DeviceEventEmitter.emit(event, { id: wheels.props().id, ...values }),
  );

const wheels = Platform.select({
  android: {
    dark: { theme: 'dark' },
    props: () => openPicker.mock.lastCall[0],
    confirm: date =>
      emit('onConfirm', { date: date?.toISOString() ?? wheels.props().date }),
    cancel: () => emit('onCancel'),
  },
  ios: {
    dark: { themeVariant: 'dark' },
    props: () => screen.UNSAFE_getByType('RNDateTimePicker').props,
    // Wheels that nobody has turned report nothing.
    confirm(date) {
      if (date) {
        const nativeEvent = { timestamp: date.getTime(), utcOffset: 0 };
        act(() => wheels.props().onChange({ nativeEvent }));
      }
      press('Done');
    },
    cancel: () => press('Cancel'),
  },
});

const start = new Date(2000, 5, 15, 0, 30);

function open(props = {}) {
  const handlers = { onPick: jest.fn(), onCancel: jest.fn() };
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 34, left: 0 }}>
      <NativeDatePicker
        title="Birth date"
        mode="date"
        value={start}
        {...handlers}
        {...props}
      />
    </SafeAreaInsetsContext>,
  );
  return handlers;
}

jest.useFakeTimers();

test.each(['date', 'datetime'])(
  'opens dark, as a %s picker, with its range',
  mode => {
    const maximum = new Date(2020, 0, 1);
    open({ mode, maximum });

    expect(wheels.props()).toMatchObject({ mode, ...wheels.dark });
    expect(new Date(wheels.props().date)).toEqual(start);
    expect(new Date(wheels.props().maximumDate)).toEqual(maximum);
  },
);

test.each([
  ['2008-02-29', new Date(2008, 1, 29, 0, 30)],
  ['1958-12-31', new Date(1958, 11, 31, 23, 30)],
])('gives %s as the phone showed it', (day, picked) => {
  const { onPick } = open();
  wheels.confirm(picked);

  expect(onPick.mock.calls.map(([date]) => localDay(date))).toEqual([day]);
});

test.each([
  [{}, start],
  [{ minimum: new Date(2001, 0, 1) }, new Date(2001, 0, 1)],
  [{ maximum: new Date(1999, 0, 1) }, new Date(1999, 0, 1)],
])('untouched wheels give a date within %j', (range, expected) => {
  const { onPick } = open(range);
  wheels.confirm();

  expect(onPick).toHaveBeenCalledWith(expected);
});

test('cancelling picks nothing', () => {
  const { onPick, onCancel } = open();
  wheels.cancel();

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onPick).not.toHaveBeenCalled();
});
