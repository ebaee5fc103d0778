import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import SelectField from '../../components/common/SelectField';
import type {Coordinate} from '../../models/position';
import {useProject} from '../../redux/queries/projectQueries';
import ProjectSheet from './ProjectSheet';

interface ProjectFieldProps {
  projectId: string | null;
  origin: Coordinate | null;
  onChange(projectId: string | null): void;
}

const ProjectField = ({projectId, origin, onChange}: ProjectFieldProps) => {
  const {t} = useTranslation();
  const project = useProject(projectId);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField
        label={t('projects.project')}
        value={project?.name ?? t('projects.none')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ProjectSheet
          projectId={projectId}
          origin={origin}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default ProjectField;
