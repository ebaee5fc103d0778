import DateTimePicker from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import NativeDatePicker from '../../../device/native/NativeDatePicker';
import {setPlatform} from './setPlatform';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const DATE = new Date(2027, 0, 8);
const getPickerProps = () => (DateTimePicker as jest.Mock).mock.lastCall[0];

function buildPicker(onSelect = jest.fn()) {
  return (
    <NativeDatePicker
      value={DATE}
      languageCode="nb"
      isDark
      accentColor="#5CD3DF"
      onSelect={onSelect}
      onDismiss={jest.fn()}
    />
  );
}

test.each([
  ['ios', 'inline'],
  ['android', 'default'],
] as const)('on %s, shows the %s date picker', (platform, display) => {
  setPlatform(platform);

  render(buildPicker());

  expect(getPickerProps()).toMatchObject({
    display,
    mode: 'date',
    value: DATE,
    locale: 'nb',
    themeVariant: 'dark',
  });
});

test('keeps its handlers across renders, so Android does not reopen the dialog', () => {
  render(buildPicker());
  const {onValueChange, onDismiss} = getPickerProps();

  screen.rerender(buildPicker());

  expect(getPickerProps().onValueChange).toBe(onValueChange);
  expect(getPickerProps().onDismiss).toBe(onDismiss);
});

test('passes the date to the latest onSelect', () => {
  const onSelect = jest.fn();
  render(buildPicker());
  screen.rerender(buildPicker(onSelect));

  getPickerProps().onValueChange({}, DATE);

  expect(onSelect).toHaveBeenCalledWith(DATE);
});
