import {useTranslation} from 'react-i18next';
import DateRangeFilter from '../../components/common/DateRangeFilter';
import FilterBar from '../../components/common/FilterBar';
import FilterChip from '../../components/common/FilterChip';
import type {DateRange} from '../../models/dateRange';

export type DueFilter = DateRange | 'overdue' | null;

interface OrderFiltersProps {
  filter: DueFilter;
  onChange(filter: DueFilter): void;
}

const OrderFilters = ({filter, onChange}: OrderFiltersProps) => {
  const {t} = useTranslation();
  const isOverdue = filter === 'overdue';

  return (
    <FilterBar>
      <FilterChip
        icon="calendar-alert"
        label={t('workOrders.overdue')}
        isSelected={isOverdue}
        onPress={() => onChange(isOverdue ? null : 'overdue')}
      />
      <DateRangeFilter
        direction="future"
        range={isOverdue ? null : filter}
        onChange={onChange}
      />
    </FilterBar>
  );
};

export default OrderFilters;
