import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {FailedUpload, OutboxEntity} from '../../models/outbox';
import {getFailureReason} from '../../models/uploadFailure';
import ActionButton from '../common/ActionButton';
import ContentCard from '../common/ContentCard';
import InlineAlert from '../common/InlineAlert';
import ListRow from '../common/ListRow';
import {spacing} from '../common/theme';
import {useFormatter} from '../common/useFormatter';

const ICON_BY_ENTITY: Record<OutboxEntity, string> = {
  project: 'folder-marker-outline',
  registration: 'map-marker-plus',
  photo: 'camera',
  track: 'map-marker-path',
  workOrder: 'clipboard-check',
};

interface FailedUploadCardProps {
  upload: FailedUpload;
  onOpen?(): void;
  onRetry(): void;
}

const FailedUploadCard = ({upload, onOpen, onRetry}: FailedUploadCardProps) => {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const entityName = t(`sync.entities.${upload.entity}`);

  return (
    <ContentCard isFullBleed>
      <ListRow
        icon={ICON_BY_ENTITY[upload.entity]}
        tone="error"
        title={upload.title || entityName}
        description={`${entityName} · ${formatter.formatDateTime(upload.queuedAt)}`}
        onPress={onOpen}
      />
      <View style={styles.body}>
        <InlineAlert
          tone="error"
          isAnnounced={false}
          message={t(`sync.reasons.${getFailureReason(upload)}`)}
        />
        <ActionButton
          variant="tonal"
          label={t('common.retry')}
          onPress={onRetry}
        />
      </View>
    </ContentCard>
  );
};

const styles = StyleSheet.create({
  body: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});

export default FailedUploadCard;
