import {StyleSheet, View} from 'react-native';
import Sheet from '../../components/common/Sheet';
import {spacing} from '../../components/common/theme';
import ObjectRow from '../../components/registry/ObjectRow';
import {useObjectTexts} from '../../components/registry/useObjectTexts';
import type {ObjectCluster} from '../../models/objectCluster';
import {
  type ClusterScope,
  useObjectsQuery,
} from '../../redux/queries/objectQueries';

const MAX_ROW_COUNT = 100;

interface ClusterSheetProps {
  scope: ClusterScope;
  cluster: ObjectCluster;
  onSelect(objectId: string): void;
  /** Also called after `onSelect`. */
  onClose(): void;
}

/** Objects that share a position, such as the plates on one signpost. */
const ClusterSheet = ({
  scope,
  cluster,
  onSelect,
  onClose,
}: ClusterSheetProps) => {
  const title = useObjectTexts().formatCount(cluster.objectCount);
  const {data: objects} = useObjectsQuery({
    ...scope,
    origin: cluster,
    limit: Math.min(cluster.objectCount, MAX_ROW_COUNT),
  });

  return (
    objects && (
      <Sheet title={title} onClose={onClose}>
        <View style={styles.rows}>
          {objects.map(object => (
            <ObjectRow
              key={object.id}
              object={object}
              onPress={() => {
                onSelect(object.id);
                onClose();
              }}
            />
          ))}
        </View>
      </Sheet>
    )
  );
};

const styles = StyleSheet.create({
  rows: {marginHorizontal: -spacing.lg},
});

export default ClusterSheet;
