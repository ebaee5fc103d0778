import {useTranslation} from 'react-i18next';
import {getDistanceM} from '../../models/geometry';
import type {Coordinate} from '../../models/position';
import type {Project} from '../../models/project';
import ContentCard from '../common/ContentCard';
import ListRow from '../common/ListRow';
import SyncStateChip from '../common/SyncStateChip';
import {useFormatter} from '../common/useFormatter';

interface ProjectCardProps {
  project: Project;
  /** The user's position, if it is known. */
  origin: Coordinate | null;
  onPress(): void;
}

const ProjectCard = ({project, origin, onPress}: ProjectCardProps) => {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {name, center, radiusM, syncState} = project;
  const facts = [
    t('projects.radius', {distance: formatter.formatDistance(radiusM)}),
  ];
  if (origin) {
    const distanceM = getDistanceM(origin, center);
    facts.push(
      distanceM <= radiusM
        ? t('projects.inside')
        : t('projects.distanceAway', {
            distance: formatter.formatDistance(distanceM),
          }),
    );
  }

  return (
    <ContentCard isFullBleed>
      <ListRow
        icon="folder-marker-outline"
        title={name}
        description={facts.join(' · ')}
        trailing={
          syncState === 'synced' ? undefined : (
            <SyncStateChip state={syncState} />
          )
        }
        onPress={onPress}
      />
    </ContentCard>
  );
};

export default ProjectCard;
