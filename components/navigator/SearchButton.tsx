import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, TouchableRipple} from 'react-native-paper';
import SecondaryText from '../common/SecondaryText';
import {radius, spacing, touchSize, useAppTheme} from '../common/theme';
import MapCard from './MapCard';

interface SearchButtonProps {
  onPress(): void;
}

const SearchButton = ({onPress}: SearchButtonProps) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();

  return (
    <MapCard style={styles.pill}>
      <TouchableRipple
        borderless
        role="button"
        aria-label={t('common.search')}
        onPress={() => onPress()}
        style={styles.pill}>
        <View style={styles.content}>
          <Icon source="magnify" size={26} color={colors.secondaryText} />
          <SecondaryText
            variant="bodyLarge"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.label}>
            {t('navigator.search.placeholder')}
          </SecondaryText>
        </View>
      </TouchableRipple>
    </MapCard>
  );
};

const styles = StyleSheet.create({
  pill: {borderRadius: radius.pill},
  content: {
    minHeight: touchSize.primary,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  label: {flex: 1},
});

export default SearchButton;
