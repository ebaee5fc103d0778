import {useTranslation} from 'react-i18next';
import OptionSheet from '../../components/common/OptionSheet';
import {useFormatter} from '../../components/common/useFormatter';
import {getDistanceM, sortByDistance} from '../../models/geometry';
import type {Coordinate} from '../../models/position';
import {useProjectsQuery} from '../../redux/queries/projectQueries';

interface ProjectSheetProps {
  title?: string;
  /** The current choice. Without it, no option is marked. */
  projectId?: string | null;
  /** Orders the projects by distance; without it, they are ordered by name. */
  origin: Coordinate | null;
  /** Names the choice of null; by default "No project". */
  nullLabel?: string;
  onSelect(projectId: string | null): void;
  onClose(): void;
}

const ProjectSheet = ({
  title,
  projectId,
  origin,
  nullLabel,
  onSelect,
  onClose,
}: ProjectSheetProps) => {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {data: projects = [], isLoading} = useProjectsQuery('');
  const isDeleted = !!projectId && !projects.some(({id}) => id === projectId);
  const options = sortByDistance(projects, origin, ({center}) => center).map(
    ({id, name, center}) => ({
      value: id,
      label: name,
      description: origin
        ? t('projects.distanceToCenter', {
            distance: formatter.formatDistance(getDistanceM(origin, center)),
          })
        : undefined,
    }),
  );

  return (
    !isLoading && (
      <OptionSheet<string | null>
        title={title ?? t('projects.project')}
        options={[
          {value: null, label: nullLabel ?? t('projects.none')},
          ...options,
        ]}
        selectedValue={isDeleted ? null : projectId}
        onSelect={onSelect}
        onClose={onClose}
      />
    )
  );
};

export default ProjectSheet;
