import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import DateRangeFilter from '../../components/common/DateRangeFilter';
import FilterBar from '../../components/common/FilterBar';
import FilterChip from '../../components/common/FilterChip';
import OptionSheet from '../../components/common/OptionSheet';
import {APPEARANCE_BY_TYPE} from '../../components/registrations/typeAppearance';
import {
  REGISTRATION_TYPES,
  type RegistrationFilter,
  type RegistrationType,
} from '../../models/registration';
import {useProject} from '../../redux/queries/projectQueries';
import ProjectSheet from '../projects/ProjectSheet';

interface RegisterFiltersProps {
  filter: RegistrationFilter;
  onChange(filter: RegistrationFilter): void;
}

const RegisterFilters = ({filter, onChange}: RegisterFiltersProps) => {
  const {t} = useTranslation();
  const project = useProject(filter.projectId);
  const [openSheet, setOpenSheet] = useState<'project' | 'type' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const typeOptions = REGISTRATION_TYPES.map(type => ({
    value: type,
    label: t(`registrations.types.${type}`),
    icon: APPEARANCE_BY_TYPE[type].icon,
  }));
  const selectedType = typeOptions.find(option => option.value === filter.type);

  return (
    <>
      <FilterBar>
        <FilterChip
          icon="folder-marker-outline"
          label={project?.name ?? t('projects.project')}
          isSelected={!!project}
          onPress={() => setOpenSheet('project')}
        />
        <FilterChip
          icon={selectedType?.icon ?? 'shape-outline'}
          label={selectedType?.label ?? t('registrations.form.type')}
          isSelected={!!selectedType}
          onPress={() => setOpenSheet('type')}
        />
        <DateRangeFilter
          direction="past"
          range={filter.dateRange ?? null}
          onChange={dateRange => onChange({...filter, dateRange})}
        />
      </FilterBar>
      {openSheet === 'project' && (
        <ProjectSheet
          projectId={filter.projectId ?? null}
          origin={null}
          nullLabel={t('projects.all')}
          onSelect={projectId => onChange({...filter, projectId})}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'type' && (
        <OptionSheet<RegistrationType | null>
          title={t('registrations.form.type')}
          options={[
            {
              value: null,
              label: t('registrations.list.allTypes'),
              icon: 'shape-outline',
            },
            ...typeOptions,
          ]}
          selectedValue={filter.type ?? null}
          onSelect={type => onChange({...filter, type})}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

export default RegisterFilters;
