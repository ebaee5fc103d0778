import type {Coordinate} from '../../models/position';
import type {ObjectSummary} from '../../models/registryObject';
import ListRow from '../common/ListRow';
import {getKindIcon} from './kindIcons';
import {useObjectTexts} from './useObjectTexts';

interface ObjectRowProps {
  object: ObjectSummary;
  origin?: Coordinate | null;
  onPress?(): void;
}

const ObjectRow = ({object, origin = null, onPress}: ObjectRowProps) => (
  <ListRow
    icon={getKindIcon(object.kind)}
    title={object.name}
    description={useObjectTexts().formatLocation(object, origin)}
    onPress={onPress}
  />
);

export default ObjectRow;
