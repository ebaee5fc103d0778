import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import ConfirmationSheet from '../../components/common/ConfirmationSheet';

interface DeleteSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** Resolves to whether the record was deleted. */
  onDelete(): Promise<boolean>;
  onClose(): void;
}

/** Asks before it deletes the screen's record, and then leaves the screen. */
const DeleteSheet = ({onDelete, onClose, ...texts}: DeleteSheetProps) => {
  const {goBack} = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);

  const deleteRecord = async () => {
    setIsDeleting(true);
    const isDeleted = await onDelete();
    onClose();
    if (isDeleted) {
      goBack();
    }
  };

  return (
    <ConfirmationSheet
      {...texts}
      isDestructive
      isLoading={isDeleting}
      onConfirm={deleteRecord}
      onCancel={onClose}
    />
  );
};

export default DeleteSheet;
