import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import InlineAlert from '../../components/common/InlineAlert';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import SearchField from '../../components/common/SearchField';
import {MAX_CONTENT_WIDTH, spacing} from '../../components/common/theme';
import type {RecordLocation} from '../../models/recordLocation';
import type {ReferencePosition} from '../../models/referencePosition';
import {useTypedReferenceQuery} from '../../redux/queries/registrationQueries';
import {useInitialFix} from '../common/usePosition';

interface ReferenceSearchProps {
  autoFocus?: boolean;
  onSelect(location: RecordLocation): void;
}

/** Floats over a map, and resolves a typed road reference from the stored data. */
const ReferenceSearch = ({autoFocus, onSelect}: ReferenceSearchProps) => {
  const {t} = useTranslation();
  const origin = useInitialFix();
  const [text, setText] = useState('');
  const {data: results = []} = useTypedReferenceQuery({text, origin});

  const selectResult = ({coordinate, reference}: ReferencePosition) => {
    Keyboard.dismiss();
    setText('');
    onSelect({...coordinate, accuracyM: null, roadRef: reference});
  };

  return (
    <View style={styles.overlay}>
      <SearchField
        placeholder={t('registrations.location.searchPlaceholder')}
        value={text}
        autoFocus={autoFocus}
        onChangeText={setText}
      />
      {!!text && results.length === 0 && (
        <InlineAlert
          tone="info"
          icon="information-outline"
          message={t('registrations.location.searchHint')}
        />
      )}
      {!!text && results.length > 0 && (
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.results}>
          <RowGroup>
            {results.map(result => (
              <ListRow
                key={result.reference.label}
                icon="road-variant"
                tone={result.outOfRange ? 'warning' : 'brand'}
                title={result.reference.label}
                description={
                  result.outOfRange
                    ? t('navigator.search.outOfRange', {...result.outOfRange})
                    : result.reference.roadName
                }
                onPress={() => selectResult(result)}
              />
            ))}
          </RowGroup>
        </ScrollView>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: '100%',
    padding: spacing.md,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  results: {flexGrow: 0},
});

export default ReferenceSearch;
