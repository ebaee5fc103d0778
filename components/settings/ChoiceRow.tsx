import {useState} from 'react';
import ListRow from '../common/ListRow';
import OptionSheet, {type Option} from '../common/OptionSheet';

interface ChoiceRowProps<Value> {
  icon: string;
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A settings row that shows its value and opens the other options. */
const ChoiceRow = <Value extends string>({
  icon,
  title,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        description={options.find(option => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={title}
          options={options}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default ChoiceRow;
