import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useDependencies} from '../../components/common/DependenciesContext';
import TextField from '../../components/common/TextField';
import {useFormatter} from '../../components/common/useFormatter';
import {LIMITS} from '../../models/limits';
import type {Coordinate} from '../../models/position';
import {
  DEFAULT_PROJECT_RADIUS_M,
  type Project,
  projectFormSchema,
} from '../../models/project';
import {saveProject} from '../../redux/actions/projectActions';
import {useAppDispatch} from '../../redux/hooks';
import FormScreen from '../common/FormScreen';
import CenterField from './CenterField';

interface ProjectFormProps {
  /** Undefined for a new project. */
  project?: Project;
}

const ProjectForm = ({project}: ProjectFormProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const {system} = useDependencies().device;
  const [id] = useState(() => project?.id ?? system.createUuid());
  const initialRadiusM = project?.radiusM ?? DEFAULT_PROJECT_RADIUS_M;
  const form = useForm({
    resolver: zodResolver(projectFormSchema),
    defaultValues: {
      name: project?.name ?? '',
      center: project?.center ?? null,
      radiusM: String(initialRadiusM),
    },
  });
  const {control, resetField} = form;
  const name = useController({control, name: 'name'}).field;
  const radiusM = useController({control, name: 'radiusM'}).field;
  const center = useController({control, name: 'center'}).field;
  const {errors} = form.formState;

  // The first centre is a default, which is not worth a question on leaving.
  const changeCenter = (coordinate: Coordinate) =>
    center.value
      ? center.onChange(coordinate)
      : resetField('center', {defaultValue: coordinate});

  const radiusError = t('projects.form.radiusError', {
    min: formatter.formatNumber(LIMITS.projectRadiusMinM),
    max: formatter.formatNumber(LIMITS.projectRadiusMaxM),
  });

  return (
    <FormScreen
      title={t(project ? 'projects.form.editTitle' : 'projects.new')}
      submitLabel={t('projects.form.save')}
      form={form}
      onSubmit={fields => dispatch(saveProject(id, fields))}>
      <TextField
        ref={name.ref}
        label={t('projects.form.name')}
        value={name.value}
        onChangeText={name.onChange}
        errorMessage={
          errors.name &&
          t('projects.form.nameError', {max: LIMITS.projectNameMaxLength})
        }
        returnKeyType="done"
      />
      <TextField
        ref={radiusM.ref}
        label={t('projects.form.radius')}
        value={radiusM.value}
        onChangeText={radiusM.onChange}
        errorMessage={errors.radiusM && radiusError}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
      />
      <CenterField
        center={center.value}
        radiusM={
          projectFormSchema.shape.radiusM.safeParse(radiusM.value).data ??
          initialRadiusM
        }
        hasError={!!errors.center}
        onChange={changeCenter}
      />
    </FormScreen>
  );
};

export default ProjectForm;
