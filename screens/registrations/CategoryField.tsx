import {useTranslation} from 'react-i18next';
import OptionSheet from '../../components/common/OptionSheet';
import SelectField from '../../components/common/SelectField';
import {getCategoryName} from '../../locales/registrationTexts';
import {findCategoryNames} from '../../models/category';
import type {RegistrationType} from '../../models/registration';
import {useCategoriesQuery} from '../../redux/queries/registrationQueries';

interface CategoryFieldProps {
  type: RegistrationType;
  categoryKey: string;
  /** The form also opens the sheet, after the user picks a type. */
  isOpen: boolean;
  onOpenChange(isOpen: boolean): void;
  onChange(categoryKey: string): void;
}

const CategoryField = ({
  type,
  categoryKey,
  isOpen,
  onOpenChange,
  onChange,
}: CategoryFieldProps) => {
  const {t, i18n} = useTranslation();
  const {data: categories = []} = useCategoriesQuery();
  const names = findCategoryNames(categories, categoryKey);
  const options = categories
    .filter(category => category.type === type && !category.isDeleted)
    .map(category => ({
      value: category.key,
      label: getCategoryName(i18n, category.names),
    }));

  return (
    <>
      <SelectField
        label={t('registrations.form.category')}
        value={names ? getCategoryName(i18n, names) : ''}
        onPress={() => onOpenChange(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t(`registrations.types.${type}`)}
          options={[
            ...options,
            {value: '', label: t('registrations.form.noCategory')},
          ]}
          selectedValue={categoryKey || undefined}
          onSelect={onChange}
          onClose={() => onOpenChange(false)}
        />
      )}
    </>
  );
};

export default CategoryField;
