import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {buildDateRange, type DateRange} from '../../models/dateRange';
import ActionButton from './ActionButton';
import {useDependencies} from './DependenciesContext';
import SelectField from './SelectField';
import Sheet from './Sheet';
import {useAppTheme} from './theme';
import {useFormatter} from './useFormatter';

const FIELD_NAMES = ['firstDay', 'lastDay'] as const;

type FieldName = (typeof FIELD_NAMES)[number];

interface DateRangeSheetProps {
  initialRange: DateRange;
  onSelect(range: DateRange): void;
  onClose(): void;
}

const DateRangeSheet = ({
  initialRange,
  onSelect,
  onClose,
}: DateRangeSheetProps) => {
  const {t, i18n} = useTranslation();
  const theme = useAppTheme();
  const formatter = useFormatter();
  const {DatePicker} = useDependencies().components;
  const [days, setDays] = useState({
    firstDay: initialRange.start,
    lastDay: initialRange.end - 1,
  });
  const [openField, setOpenField] = useState<FieldName | null>(null);

  const applyRange = () => {
    onSelect(buildDateRange(days.firstDay, days.lastDay));
    onClose();
  };

  return (
    <Sheet title={t('common.dateRange.custom')} onClose={onClose}>
      {FIELD_NAMES.map(name => (
        <SelectField
          key={name}
          icon="calendar"
          label={t(`common.dateRange.${name}`)}
          value={formatter.formatLongDate(days[name])}
          onPress={() => setOpenField(name)}
        />
      ))}
      {openField && (
        <DatePicker
          key={openField}
          value={new Date(days[openField])}
          languageCode={i18n.language}
          isDark={theme.dark}
          accentColor={theme.colors.brandText}
          onSelect={date => {
            setDays({...days, [openField]: date.getTime()});
            setOpenField(null);
          }}
          onDismiss={() => setOpenField(null)}
        />
      )}
      <ActionButton label={t('common.dateRange.apply')} onPress={applyRange} />
    </Sheet>
  );
};

export default DateRangeSheet;
