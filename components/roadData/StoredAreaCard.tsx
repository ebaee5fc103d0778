import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getDownloadFraction, isDownloadActive} from '../../models/roadArea';
import ContentCard from '../common/ContentCard';
import IconAction from '../common/IconAction';
import ProgressMeter from '../common/ProgressMeter';
import {spacing} from '../common/theme';
import AreaAction, {type AreaActionProps} from './AreaAction';
import AreaHeading from './AreaHeading';

interface StoredAreaCardProps extends AreaActionProps {
  onRemove(): void;
}

const StoredAreaCard = ({onRemove, ...actionProps}: StoredAreaCardProps) => {
  const {t} = useTranslation();
  const {item} = actionProps;
  const {name} = item.area;
  const activeDownload =
    item.download && isDownloadActive(item.download) ? item.download : null;

  return (
    <ContentCard contentStyle={styles.content}>
      <View style={styles.row}>
        <AreaHeading item={item} />
        <AreaAction {...actionProps} />
        {!activeDownload && (
          <View style={styles.removeButton}>
            <IconAction
              icon="trash-can-outline"
              label={t('roadData.remove.label', {name})}
              onPress={onRemove}
            />
          </View>
        )}
      </View>
      {activeDownload && (
        <ProgressMeter
          fraction={getDownloadFraction(activeDownload)}
          accessibilityLabel={t('roadData.progressLabel', {name})}
        />
      )}
    </ContentCard>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center'},
  removeButton: {marginRight: -spacing.md},
});

export default StoredAreaCard;
