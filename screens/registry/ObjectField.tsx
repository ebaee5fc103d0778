import {skipToken} from '@reduxjs/toolkit/query/react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import FilterChip from '../../components/common/FilterChip';
import OptionSheet from '../../components/common/OptionSheet';
import SelectField from '../../components/common/SelectField';
import {spacing} from '../../components/common/theme';
import {getKindIcon} from '../../components/registry/kindIcons';
import {useObjectTexts} from '../../components/registry/useObjectTexts';
import type {Coordinate} from '../../models/position';
import {isOnSite, type ObjectSummary} from '../../models/registryObject';
import {
  useObjectQuery,
  useObjectsQuery,
} from '../../redux/queries/objectQueries';

const OPTION_COUNT = 20;
const SUGGESTION_COUNT = 2;

interface ObjectFieldProps {
  objectId: string | null;
  origin: Coordinate | null;
  onChange(objectId: string | null): void;
}

/** Offers the objects nearest `origin`. It is hidden while there are none to offer. */
const ObjectField = ({objectId, origin, onChange}: ObjectFieldProps) => {
  const {t} = useTranslation();
  const {formatDistanceTo, formatLocation} = useObjectTexts();
  const {currentData: selected} = useObjectQuery(objectId ?? skipToken);
  const {data: nearest = []} = useObjectsQuery(
    origin ? {origin, limit: OPTION_COUNT} : skipToken,
  );
  const [isOpen, setIsOpen] = useState(false);

  if (!selected && nearest.length === 0) {
    return null;
  }
  const suggestions = nearest
    .slice(0, SUGGESTION_COUNT)
    .filter(object => !objectId && origin && isOnSite(origin, object));
  const formatValue = (object: ObjectSummary) =>
    origin
      ? t('registry.field.distance', {
          name: object.name,
          distance: formatDistanceTo(object, origin),
        })
      : object.name;
  const options = nearest.map(object => ({
    value: object.id,
    label: object.name,
    description: formatLocation(object, origin),
    icon: getKindIcon(object.kind),
  }));

  return (
    <View>
      <SelectField
        label={t('registry.object')}
        value={selected ? formatValue(selected) : t('registry.field.none')}
        onPress={() => setIsOpen(true)}
      />
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          {suggestions.map(object => (
            <FilterChip
              key={object.id}
              icon="plus"
              label={`${object.name} · ${formatDistanceTo(object, origin)}`}
              isSelected={false}
              onPress={() => onChange(object.id)}
            />
          ))}
        </View>
      )}
      {isOpen && (
        <OptionSheet<string | null>
          title={t('registry.field.nearest')}
          options={[
            {value: null, label: t('registry.field.none'), icon: 'close'},
            ...options,
          ]}
          selectedValue={selected?.id ?? null}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});

export default ObjectField;
