import DateTimePicker from '@react-native-community/datetimepicker';
import {useCallback, useEffect, useRef} from 'react';
import {Platform} from 'react-native';
import type {DatePickerProps} from '../DatePicker';

const NativeDatePicker = (props: DatePickerProps) => {
  // Android opens the dialog again whenever a handler's identity changes.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => latestProps.current.onSelect(date),
    [],
  );
  const handleDismiss = useCallback(() => latestProps.current.onDismiss(), []);

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={props.value}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      locale={props.languageCode}
      themeVariant={props.isDark ? 'dark' : 'light'}
      accentColor={props.accentColor}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
};

export default NativeDatePicker;
