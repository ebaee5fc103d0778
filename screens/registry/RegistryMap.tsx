import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../components/common/theme';
import {getLastFix} from '../../models/positionState';
import {useObjectsQuery} from '../../redux/queries/objectQueries';
import {useServices} from '../common/ServicesContext';
import ClusterMap from './ClusterMap';

const FITTED_OBJECT_COUNT = 30;

interface RegistryMapProps {
  kind: string | null;
}

/** It opens on the nearest objects of `kind`, so that its first view is never empty. */
const RegistryMap = ({kind}: RegistryMapProps) => {
  const {navigate} = useNavigation();
  const {position} = useServices().roads;
  const [origin] = useState(() => getLastFix(position.getState()));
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
