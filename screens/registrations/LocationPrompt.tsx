import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import ButtonRow from '../../components/common/ButtonRow';
import ContentCard from '../../components/common/ContentCard';
import {useDependencies} from '../../components/common/DependenciesContext';
import ListRow from '../../components/common/ListRow';
import {spacing} from '../../components/common/theme';
import {STALE_FIX_AGE_MS} from '../../models/positionState';
import {
  getFreshLocation,
  type RecordLocation,
} from '../../models/recordLocation';
import {usePosition} from '../common/usePosition';
import type {ChangeOptions} from './useDraftForm';

interface LocationPromptProps {
  /** A restored draft was started somewhere else, so no fix is taken for it. */
  isRestored: boolean;
  hasError: boolean;
  onLocate(location: RecordLocation, options?: ChangeOptions): void;
  onOpenPicker(startsWithKeyboard: boolean): void;
}

/** Asks for a position, because the form opened without a fresh fix. */
const LocationPrompt = ({
  isRestored,
  hasError,
  onLocate,
  onOpenPicker,
}: LocationPromptProps) => {
  const {t} = useTranslation();
  const {clock} = useDependencies().device;
  const [openedAt] = useState(() => clock.now());
  const location = getFreshLocation(usePosition());
  const hasFix = location !== null;

  // GPS needs a moment to start. A later fix can be far away, as after a tunnel.
  const takeEarlyFix = useEffectEvent(() => {
    if (location && !isRestored && clock.now() - openedAt < STALE_FIX_AGE_MS) {
      onLocate(location, {isAutomatic: true});
    }
  });
  useEffect(() => takeEarlyFix(), [hasFix]);

  return (
    <ContentCard isFullBleed>
      <ListRow
        icon="crosshairs-off"
        tone={hasError ? 'error' : 'warning'}
        title={t(
          hasFix
            ? 'registrations.location.unsetTitle'
            : 'registrations.location.missingTitle',
        )}
        description={t('registrations.location.missingMessage')}
      />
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
          {location && (
            <ActionButton
              variant="tonal"
              icon="crosshairs-gps"
              label={t('registrations.location.useOwn')}
              onPress={() => onLocate(location)}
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
