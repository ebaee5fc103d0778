import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {buildRelativeDateRange, type DateRange} from '../../models/dateRange';
import DateRangeSheet from './DateRangeSheet';
import {useDependencies} from './DependenciesContext';
import FilterChip from './FilterChip';
import OptionSheet from './OptionSheet';
import {useFormatter} from './useFormatter';

const PRESETS = {
  past: [
    {name: 'today', dayOffset: 0},
    {name: 'lastWeek', dayOffset: -6},
    {name: 'lastMonth', dayOffset: -29},
  ],
  future: [
    {name: 'today', dayOffset: 0},
    {name: 'nextWeek', dayOffset: 6},
    {name: 'nextMonth', dayOffset: 29},
  ],
} as const;

interface DateRangeFilterProps {
  /** Which presets to offer. */
  direction: keyof typeof PRESETS;
  range: DateRange | null;
  onChange(range: DateRange | null): void;
}

/** A `FilterChip` that opens presets and a date picker. */
const DateRangeFilter = ({
  direction,
  range,
  onChange,
}: DateRangeFilterProps) => {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const now = useDependencies().device.clock.now();
  const [isPresetSheetOpen, setIsPresetSheetOpen] = useState(false);
  const [isCustomSheetOpen, setIsCustomSheetOpen] = useState(false);

  const presets = [
    {name: 'any' as const, range: null},
    ...PRESETS[direction].map(({name, dayOffset}) => ({
      name,
      range: buildRelativeDateRange(now, dayOffset),
    })),
  ];
  const optionNames = [
    ...presets.map(preset => preset.name),
    'custom' as const,
  ];
  const selectedName =
    presets.find(
      preset =>
        preset.range?.start === range?.start &&
        preset.range?.end === range?.end,
    )?.name ?? 'custom';
  const label =
    range && selectedName === 'custom'
      ? `${formatter.formatDate(range.start)} – ${formatter.formatDate(range.end - 1)}`
      : t(`common.dateRange.${selectedName}`);

  const selectOption = (name: string) => {
    const selectedPreset = presets.find(preset => preset.name === name);
    if (selectedPreset) {
      onChange(selectedPreset.range);
    } else {
      setIsCustomSheetOpen(true);
    }
  };

  return (
    <>
      <FilterChip
        icon="calendar"
        label={label}
        isSelected={range !== null}
        onPress={() => setIsPresetSheetOpen(true)}
      />
      {isPresetSheetOpen && (
        <OptionSheet
          title={t('common.dateRange.title')}
          options={optionNames.map(name => ({
            value: name,
            label: t(`common.dateRange.${name}`),
          }))}
          selectedValue={selectedName}
          onSelect={selectOption}
          onClose={() => setIsPresetSheetOpen(false)}
        />
      )}
      {isCustomSheetOpen && (
        <DateRangeSheet
          initialRange={range ?? buildRelativeDateRange(now, 0)}
          onSelect={onChange}
          onClose={() => setIsCustomSheetOpen(false)}
        />
      )}
    </>
  );
};

export default DateRangeFilter;
