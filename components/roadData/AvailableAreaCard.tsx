import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon} from 'react-native-paper';
import type {AreaItem} from '../../models/roadArea';
import ContentCard from '../common/ContentCard';
import {useAppTheme} from '../common/theme';
import AreaHeading from './AreaHeading';

interface AvailableAreaCardProps {
  item: AreaItem;
  isOnline: boolean;
  onDownload(): void;
}

const AvailableAreaCard = ({
  item,
  isOnline,
  onDownload,
}: AvailableAreaCardProps) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();

  return (
    <ContentCard
      accessibilityLabel={t('roadData.download', {name: item.area.name})}
      onPress={isOnline ? onDownload : undefined}
      contentStyle={styles.row}>
      <AreaHeading item={item} />
      <Icon
        source={isOnline ? 'tray-arrow-down' : 'cloud-off-outline'}
        size={26}
        color={isOnline ? colors.brandText : colors.secondaryText}
      />
    </ContentCard>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
});

export default AvailableAreaCard;
