import {StyleSheet, View} from 'react-native';
import OptionRow from './OptionRow';
import Sheet from './Sheet';
import {spacing} from './theme';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  selectedValue: Value | undefined;
  onSelect(value: Value): void;
  /** Also called after `onSelect`. */
  onClose(): void;
}

const OptionSheet = <Value extends string | number | null>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) => (
  <Sheet title={title} onClose={onClose}>
    <View role="radiogroup" style={styles.options}>
      {options.map(({value, ...option}) => (
        <OptionRow
          key={String(value)}
          {...option}
          isSelected={value === selectedValue}
          onPress={() => {
            onSelect(value);
            onClose();
          }}
        />
      ))}
    </View>
  </Sheet>
);

const styles = StyleSheet.create({
  options: {marginHorizontal: -spacing.md},
});

export default OptionSheet;
