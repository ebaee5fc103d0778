import type {RecordLocation} from '../../models/recordLocation';
import {parseLabel} from '../../models/referenceQuery';
import type {ObjectSummary} from '../../models/registryObject';
import {formatLabel} from '../../models/roadReference';
import {locatePin} from '../registrations/locatePin';
import type {RoadNetwork} from '../roadData/RoadNetwork';

/** The position of `object` as a pin. Without a stored road, the registry's label is its reference. */
export async function locateObject(
  network: RoadNetwork,
  object: Pick<ObjectSummary, 'lat' | 'lon' | 'roadRef'>,
): Promise<RecordLocation> {
  const location = await locatePin(network, object);
  const registryReference = object.roadRef && parseLabel(object.roadRef);
  if (location.roadRef || !registryReference) {
    return location;
  }
  return {
    ...location,
    roadRef: {
      ...registryReference,
      label: formatLabel(registryReference, registryReference.metre),
      roadName: '',
      distanceM: 0,
      dataVersion: '',
    },
  };
}
