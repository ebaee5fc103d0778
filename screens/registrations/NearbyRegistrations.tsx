import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import SectionTitle from '../../components/common/SectionTitle';
import {useFormatter} from '../../components/common/useFormatter';
import {APPEARANCE_BY_TYPE} from '../../components/registrations/typeAppearance';
import {getRegistrationTitle} from '../../locales/registrationTexts';
import {getDistanceM} from '../../models/geometry';
import type {RecordLocation} from '../../models/recordLocation';
import {NEARBY_RADIUS_M} from '../../models/registration';
import {useNearbyRegistrationsQuery} from '../../redux/queries/registrationQueries';

const COLLAPSED_COUNT = 2;

interface NearbyRegistrationsProps {
  location: RecordLocation;
}

/** What is already registered at `location`, so that it is not registered twice. */
const NearbyRegistrations = ({location}: NearbyRegistrationsProps) => {
  const {t, i18n} = useTranslation();
  const formatter = useFormatter();
  const {navigate} = useNavigation();
  const {currentData: registrations = []} =
    useNearbyRegistrationsQuery(location);
  const [shownCount, setShownCount] = useState(COLLAPSED_COUNT);
  const count = registrations.length;

  return (
    count > 0 && (
      <>
        <SectionTitle
          title={t('registrations.form.nearby', {
            count,
            distance: formatter.formatDistance(NEARBY_RADIUS_M),
          })}
        />
        <RowGroup>
          {registrations.slice(0, shownCount).map(registration => (
            <ListRow
              key={registration.id}
              {...APPEARANCE_BY_TYPE[registration.type]}
              title={getRegistrationTitle(i18n, registration)}
              description={[
                formatter.formatDistance(
                  getDistanceM(location, registration.location),
                ),
                registration.createdByName,
                formatter.formatDate(registration.createdAt),
              ].join(' · ')}
              onPress={() =>
                navigate('RegistrationDetail', {
                  registrationId: registration.id,
                })
              }
            />
          ))}
          {count > shownCount && (
            <ActionButton
              variant="text"
              label={t('registrations.form.showAllNearby', {count})}
              onPress={() => setShownCount(count)}
            />
          )}
        </RowGroup>
      </>
    )
  );
};

export default NearbyRegistrations;
