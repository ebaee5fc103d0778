import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AreaItem} from '../../models/roadArea';
import ActionButton from '../common/ActionButton';
import ContentCard from '../common/ContentCard';
import ProgressMeter from '../common/ProgressMeter';
import {spacing} from '../common/theme';
import AreaHeading from './AreaHeading';

interface DownloadCardProps {
  item: AreaItem;
  fraction: number;
  onCancel(): void;
}

const DownloadCard = ({item, fraction, onCancel}: DownloadCardProps) => {
  const {t} = useTranslation();

  return (
    <ContentCard>
      <View style={styles.row}>
        <AreaHeading item={item} />
        <ActionButton
          variant="tonal"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      </View>
      <ProgressMeter
        fraction={fraction}
        accessibilityLabel={t('roadData.progressLabel', {name: item.area.name})}
      />
    </ContentCard>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginBottom: spacing.md},
});

export default DownloadCard;
