import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {isDownloadActive, type AreaItem} from '../../models/roadArea';
import SecondaryText from '../common/SecondaryText';
import {spacing, useAppTheme} from '../common/theme';
import {useAreaStatusText} from './useAreaStatusText';

interface AreaHeadingProps {
  item: AreaItem;
}

const AreaHeading = ({item}: AreaHeadingProps) => {
  const {colors} = useAppTheme();
  const statusText = useAreaStatusText(item);
  const hasFailed = item.download !== null && !isDownloadActive(item.download);

  return (
    <View style={styles.heading}>
      <Text variant="titleMedium">{item.area.name}</Text>
      <SecondaryText style={hasFailed && {color: colors.error}}>
        {statusText}
      </SecondaryText>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {flex: 1, marginRight: spacing.sm},
});

export default AreaHeading;
