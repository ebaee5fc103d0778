import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import ContentCard from '../../components/common/ContentCard';
import SecondaryText from '../../components/common/SecondaryText';
import {spacing} from '../../components/common/theme';
import {getBoundsCorners} from '../../models/geometry';
import type {AreaItem} from '../../models/roadArea';
import RoadMap from '../map/RoadMap';

interface FirstDownloadCardProps {
  /** The counties that the map shows. */
  items: AreaItem[];
}

/** Android's map view works offline only after it has started once online. */
const FirstDownloadCard = ({items}: FirstDownloadCardProps) => {
  const {t} = useTranslation();
  const coordinates = items.flatMap(({area}) => getBoundsCorners(area.bounds));

  return (
    <ContentCard isFullBleed>
      <View style={styles.map}>
        <RoadMap isInteractive={false} target={{coordinates}} />
      </View>
      <View style={styles.texts}>
        <Text variant="titleMedium">{t('roadData.intro.title')}</Text>
        <SecondaryText>{t('roadData.intro.message')}</SecondaryText>
      </View>
    </ContentCard>
  );
};

const styles = StyleSheet.create({
  map: {height: 160},
  texts: {padding: spacing.lg},
});

export default FirstDownloadCard;
