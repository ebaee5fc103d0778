import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {TextInput} from 'react-native';
import type {DatePickerProps} from '../../device/DatePicker';

/** A test selects a date by changing the text to `yyyy-MM-dd`. */
const FakeDatePicker = ({value, onSelect, onDismiss}: DatePickerProps) => (
  <TextInput
    testID="date-picker"
    value={format(value, 'yyyy-MM-dd')}
    onChangeText={text => onSelect(parseISO(text))}
    onBlur={onDismiss}
  />
);

export default FakeDatePicker;
