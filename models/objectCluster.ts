import {groupNearbyItems} from './mapClusters';
import type {ObjectSummary} from './registryObject';

/** Objects at their mean position. `id`, `kind` and `name` are those of one of them. */
export interface ObjectCluster extends Omit<ObjectSummary, 'roadRef'> {
  objectCount: number;
  /** Always 0 outside a work order. */
  doneCount: number;
}

function mergeClusters(
  first: ObjectCluster,
  second: ObjectCluster,
): ObjectCluster {
  return {
    ...first,
    objectCount: first.objectCount + second.objectCount,
    doneCount: first.doneCount + second.doneCount,
  };
}

/** A merged cluster keeps the position of its first part, so that none overlap. */
export function mergeOverlappingClusters(
  clusters: readonly ObjectCluster[],
  zoom: number,
): ObjectCluster[] {
  return groupNearbyItems(clusters, zoom, cluster => cluster).map(group =>
    group.reduce(mergeClusters),
  );
}
