import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import type {DatePickerProps} from '../../../device/DatePicker';

function formatInputDate(date: Date | undefined): string | undefined {
  return date && format(date, 'yyyy-MM-dd');
}

const BrowserDatePicker = (props: DatePickerProps) => (
  <input
    type="date"
    className="date-picker"
    aria-label="Date"
    data-testid="date-picker"
    defaultValue={formatInputDate(props.value)}
    min={formatInputDate(props.minimumDate)}
    max={formatInputDate(props.maximumDate)}
    onChange={({target}) =>
      target.value ? props.onSelect(parseISO(target.value)) : props.onDismiss()
    }
  />
);

export default BrowserDatePicker;
