import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import StatusChip from '../../components/common/StatusChip';
import {spacing} from '../../components/common/theme';
import FollowUpChip from '../../components/registrations/FollowUpChip';
import {APPEARANCE_BY_TYPE} from '../../components/registrations/typeAppearance';
import {useObjectTexts} from '../../components/registry/useObjectTexts';
import TaskCard from '../../components/workOrders/TaskCard';
import {
  getLocationLabel,
  getRegistrationTitle,
} from '../../locales/registrationTexts';
import type {Coordinate} from '../../models/position';
import type {Registration} from '../../models/registration';
import {isResolved} from '../../models/workOrder';
import {useOpenRoute} from '../registry/useOpenRoute';

interface FindingRowProps {
  finding: Registration;
  origin: Coordinate | null;
}

const FindingRow = ({finding, origin}: FindingRowProps) => {
  const {t, i18n} = useTranslation();
  const {navigate} = useNavigation();
  const openRoute = useOpenRoute();
  const {id, type, location, followUp} = finding;
  const title = getRegistrationTitle(i18n, finding);
  const isDone = isResolved(finding);
  const distance = useObjectTexts().formatDistanceTo(location, origin);

  return (
    <View style={styles.row}>
      <TaskCard
        title={title}
        description={getLocationLabel(location)}
        distance={distance}
        isDone={isDone}
        onPress={() => navigate('RegistrationDetail', {registrationId: id})}
        onRoute={() => openRoute(title, location)}>
        <View style={styles.chip}>
          {isDone && followUp ? (
            <FollowUpChip followUp={followUp} />
          ) : (
            <StatusChip
              {...APPEARANCE_BY_TYPE[type]}
              label={t(`registrations.types.${type}`)}
            />
          )}
        </View>
      </TaskCard>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {marginTop: spacing.sm},
  chip: {alignSelf: 'flex-end'},
});

export default FindingRow;
