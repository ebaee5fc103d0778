import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {PermissionName, PermissionStatus} from '../../models/permission';
import ActionButton from '../common/ActionButton';
import ContentCard from '../common/ContentCard';
import ListRow from '../common/ListRow';
import SecondaryText from '../common/SecondaryText';
import StatusChip from '../common/StatusChip';
import {spacing} from '../common/theme';

const ICON_BY_PERMISSION: Record<PermissionName, string> = {
  location: 'map-marker',
  preciseLocation: 'crosshairs-gps',
  backgroundLocation: 'map-marker-path',
  camera: 'camera',
};

interface PermissionCardProps {
  name: PermissionName;
  status: PermissionStatus;
  onRequest(): void;
}

const PermissionCard = ({name, status, onRequest}: PermissionCardProps) => {
  const {t} = useTranslation();
  const isGranted = status === 'granted';
  const title = t(`permissions.${name}.title`);
  const actionLabel = t(
    status === 'blocked' ? 'permissions.openSettings' : 'permissions.allow',
  );

  return (
    <ContentCard isFullBleed>
      <ListRow
        icon={ICON_BY_PERMISSION[name]}
        tone={isGranted ? 'brand' : 'warning'}
        title={title}
        trailing={
          isGranted && (
            <StatusChip
              icon="check"
              tone="success"
              label={t('permissions.allowed')}
            />
          )
        }
      />
      <View style={styles.body}>
        <SecondaryText>{t(`permissions.${name}.description`)}</SecondaryText>
        {!isGranted && (
          <ActionButton
            variant="tonal"
            label={actionLabel}
            accessibilityLabel={`${actionLabel}: ${title}`}
            onPress={onRequest}
          />
        )}
      </View>
    </ContentCard>
  );
};

const styles = StyleSheet.create({
  body: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    gap: spacing.md,
  },
});

export default PermissionCard;
