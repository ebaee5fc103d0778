import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import ButtonRow from '../../components/common/ButtonRow';
import ContentCard from '../../components/common/ContentCard';
import ListRow from '../../components/common/ListRow';
import {spacing, useAppTheme} from '../../components/common/theme';
import {getFreshLocation} from '../../models/recordLocation';
import {usePosition} from '../common/usePosition';
import type {DraftForm} from './useDraftForm';

interface LocationPromptProps {
  form: DraftForm;
  onOpenPicker(startsWithKeyboard: boolean): void;
}

/** Replaces the location card while the draft has no position. */
const LocationPrompt = ({form, onOpenPicker}: LocationPromptProps) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const ownLocation = getFreshLocation(usePosition());

  return (
    <ContentCard isFullBleed>
      {form.isLocating ? (
        <ListRow
          icon="crosshairs-gps"
          title={t('registrations.location.locatingTitle')}
          description={t('registrations.location.locatingMessage')}
          trailing={
            <ActivityIndicator
              color={colors.brandText}
              aria-label={t('common.loading')}
            />
          }
        />
      ) : (
        <ListRow
          icon="crosshairs-off"
          tone={form.hasLocationError ? 'error' : 'warning'}
          title={t(
            ownLocation
              ? 'registrations.location.unsetTitle'
              : 'registrations.location.missingTitle',
          )}
          description={t('registrations.location.missingMessage')}
        />
      )}
      <View style={styles.buttons}>
        <ButtonRow>
          <ActionButton
            variant="tonal"
            label={t('registrations.location.typeReference')}
            onPress={() => onOpenPicker(true)}
          />
          <ActionButton
            variant="tonal"
            label={t('registrations.location.placePin')}
            onPress={() => onOpenPicker(false)}
          />
          {ownLocation && !form.isLocating && (
            <ActionButton
              variant="tonal"
              icon="crosshairs-gps"
              label={t('registrations.location.useOwn')}
              onPress={() => form.setLocation(ownLocation)}
            />
          )}
        </ButtonRow>
      </View>
    </ContentCard>
  );
};

const styles = StyleSheet.create({
  buttons: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
});

export default LocationPrompt;
