import {useTranslation} from 'react-i18next';
import {useProjectsQuery} from '../../redux/queries/projectQueries';
import MissingRecordScreen from '../common/MissingRecordScreen';

const MissingProjectScreen = () => {
  const {t} = useTranslation();
  return (
    <MissingRecordScreen
      title={t('projects.project')}
      query={useProjectsQuery('')}
      missingTexts={t('projects.missing', {returnObjects: true})}
    />
  );
};

export default MissingProjectScreen;
