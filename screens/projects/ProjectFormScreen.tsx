import {useProject} from '../../redux/queries/projectQueries';
import type {ScreenProps} from '../common/ScreenProps';
import MissingProjectScreen from './MissingProjectScreen';
import ProjectForm from './ProjectForm';

const ProjectFormScreen = ({route}: ScreenProps<'ProjectForm'>) => {
  const project = useProject(route.params?.projectId);
  return route.params && !project ? (
    <MissingProjectScreen />
  ) : (
    <ProjectForm project={project} />
  );
};

export default ProjectFormScreen;
