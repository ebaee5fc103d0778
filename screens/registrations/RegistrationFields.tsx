import {useState} from 'react';
import CommentField from '../../components/registrations/CommentField';
import TypeSelector from '../../components/registrations/TypeSelector';
import type {RegistrationType} from '../../models/registration';
import {getDraftPhotos, getPhotoChanges} from '../../models/registrationDraft';
import {useRegistrationPhotosQuery} from '../../redux/queries/photoQueries';
import PhotoField from '../photos/PhotoField';
import ProjectField from '../projects/ProjectField';
import ObjectField from '../registry/ObjectField';
import CategoryField from './CategoryField';
import LocationField from './LocationField';
import type {DraftForm} from './useDraftForm';

interface RegistrationFieldsProps {
  form: DraftForm;
}

const RegistrationFields = ({form}: RegistrationFieldsProps) => {
  const {draft, updateDraft} = form;
  const {data: savedPhotos = []} = useRegistrationPhotosQuery(draft.id);
  const [isCategoryOpen, setIsCategoryOpen] = useState(false);
  // Its type and its object are what make a registration a work order's done entry.
  const isDoneEntry = draft.workOrderId !== null;

  const selectType = (type: RegistrationType) => {
    if (type !== draft.type) {
      updateDraft({type, category: ''});
    }
    setIsCategoryOpen(true);
  };

  return (
    <>
      {!isDoneEntry && (
        <TypeSelector selectedType={draft.type} onSelect={selectType} />
      )}
      <LocationField form={form} />
      <CategoryField
        type={draft.type}
        categoryKey={draft.category}
        isOpen={isCategoryOpen}
        onOpenChange={setIsCategoryOpen}
        onChange={category => updateDraft({category})}
      />
      <CommentField
        ref={form.commentRef}
        value={draft.comment}
        onChangeText={comment => updateDraft({comment})}
      />
      <PhotoField
        photos={getDraftPhotos(savedPhotos, draft)}
        onChange={photos => updateDraft(getPhotoChanges(savedPhotos, photos))}
      />
      {!isDoneEntry && (
        <ObjectField
          objectId={draft.objectId}
          origin={draft.location}
          onChange={objectId => updateDraft({objectId})}
        />
      )}
      <ProjectField
        projectId={draft.projectId}
        origin={draft.location}
        onChange={projectId => updateDraft({projectId, isProjectChosen: true})}
      />
    </>
  );
};

export default RegistrationFields;
