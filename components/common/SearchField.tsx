import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Searchbar} from 'react-native-paper';
import {shadow, useAppTheme} from './theme';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  autoFocus?: boolean;
  onChangeText(text: string): void;
  onSubmitEditing?(): void;
}

const SearchField = (props: SearchFieldProps) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();

  return (
    <Searchbar
      autoCorrect={false}
      autoCapitalize="none"
      maxLength={100}
      accessibilityLabel={props.placeholder}
      searchAccessibilityLabel={t('common.search')}
      clearAccessibilityLabel={t('common.clear')}
      placeholderTextColor={colors.secondaryText}
      inputStyle={{color: colors.text}}
      style={styles.field}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  field: {boxShadow: shadow.card},
});

export default SearchField;
