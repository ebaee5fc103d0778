import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AreaItem} from '../../models/roadArea';
import ActionButton from '../common/ActionButton';
import ContentCard from '../common/ContentCard';
import IconAction from '../common/IconAction';
import StatusChip from '../common/StatusChip';
import {spacing} from '../common/theme';
import AreaHeading from './AreaHeading';

interface StoredAreaCardProps {
  item: AreaItem;
  isOnline: boolean;
  onDownload(): void;
  onRemove(): void;
}

/** A county that is ready, has an update, or whose download has stopped. */
const StoredAreaCard = ({
  item,
  isOnline,
  onDownload,
  onRemove,
}: StoredAreaCardProps) => {
  const {t} = useTranslation();
  const {area, download, hasUpdate} = item;
  const isReady = !download && !hasUpdate;
  const retryKey =
    download?.status === 'interrupted' ? 'roadData.resume' : 'common.retry';

  return (
    <ContentCard contentStyle={styles.content}>
      <View style={styles.row}>
        <AreaHeading item={item} />
        {isReady && (
          <StatusChip icon="check" tone="success" label={t('roadData.ready')} />
        )}
        <IconAction
          icon="trash-can-outline"
          label={t('roadData.remove.label', {name: area.name})}
          onPress={onRemove}
        />
      </View>
      {!isReady && (
        <ActionButton
          variant="tonal"
          label={t(download ? retryKey : 'roadData.update')}
          isDisabled={!isOnline}
          onPress={onDownload}
        />
      )}
    </ContentCard>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md},
});

export default StoredAreaCard;
