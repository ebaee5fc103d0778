import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../components/common/theme';
import {useObjectsQuery} from '../../redux/queries/objectQueries';
import {useInitialFix} from '../common/usePosition';
import ClusterMap from './ClusterMap';

const FITTED_OBJECT_COUNT = 30;

interface RegistryMapProps {
  kind: string | null;
}

/** It opens on the nearest objects of `kind`, so that its first view is never empty. */
const RegistryMap = ({kind}: RegistryMapProps) => {
  const {navigate} = useNavigation();
  const origin = useInitialFix();
  const {data: nearestObjects} = useObjectsQuery({
    kind,
    origin,
    limit: FITTED_OBJECT_COUNT,
  });

  return (
    <View style={styles.map}>
      {nearestObjects && (
        <ClusterMap
          hasControls
          scope={{kind}}
          target={{coordinates: nearestObjects}}
          onObjectPress={objectId => navigate('ObjectDetail', {objectId})}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  map: {flex: 1, marginTop: spacing.sm},
});

export default RegistryMap;
