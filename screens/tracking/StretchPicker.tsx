import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import OptionSheet from '../../components/common/OptionSheet';
import type {TrackStretch} from '../../models/track';
import {useTrackStretchesQuery} from '../../redux/queries/trackQueries';

interface StretchPickerProps {
  selectedName: string;
  onSelect(stretch: TrackStretch): void;
}

const StretchPicker = ({selectedName, onSelect}: StretchPickerProps) => {
  const {t} = useTranslation();
  const {data: stretches = []} = useTrackStretchesQuery();
  const [isOpen, setIsOpen] = useState(false);

  const openSheet = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  return (
    stretches.length > 0 && (
      <>
        <ActionButton
          variant="tonal"
          icon="format-list-bulleted"
          label={t('tracking.setup.pick')}
          onPress={openSheet}
        />
        {isOpen && (
          <OptionSheet
            title={t('tracking.setup.choose')}
            options={stretches.map(({name}, index) => ({
              value: index,
              label: name,
              icon: 'history',
            }))}
            selectedValue={stretches.findIndex(
              ({name}) => name === selectedName,
            )}
            onSelect={index => onSelect(stretches[index])}
            onClose={() => setIsOpen(false)}
          />
        )}
      </>
    )
  );
};

export default StretchPicker;
