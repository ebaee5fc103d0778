import {useNavigation} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query/react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text, TouchableRipple} from 'react-native-paper';
import ContentCard from '../../components/common/ContentCard';
import SecondaryText from '../../components/common/SecondaryText';
import SyncStateChip from '../../components/common/SyncStateChip';
import {spacing, useAppTheme} from '../../components/common/theme';
import {useFormatter} from '../../components/common/useFormatter';
import {APPEARANCE_BY_TYPE} from '../../components/registrations/typeAppearance';
import TimelineStep from '../../components/registry/TimelineStep';
import {getRegistrationTitle} from '../../locales/registrationTexts';
import type {Registration} from '../../models/registration';
import {useWorkOrderQuery} from '../../redux/queries/workOrderQueries';
import RegistrationPhotos from '../photos/RegistrationPhotos';

interface HistoryEntryProps {
  registration: Registration;
  isLast: boolean;
}

const HistoryEntry = ({registration, isLast}: HistoryEntryProps) => {
  const {i18n} = useTranslation();
  const {colors} = useAppTheme();
  const {navigate} = useNavigation();
  const {id, comment, createdAt, createdByName, syncState} = registration;
  const time = useFormatter().formatDateTime(createdAt);
  const {data: order} = useWorkOrderQuery(
    registration.workOrderId ?? skipToken,
  );

  return (
    <TimelineStep {...APPEARANCE_BY_TYPE[registration.type]} isLast={isLast}>
      <ContentCard isFullBleed>
        <TouchableRipple
          role="button"
          onPress={() => navigate('RegistrationDetail', {registrationId: id})}>
          <View style={styles.texts}>
            <View style={styles.heading}>
              <Text variant="labelLarge">
                {getRegistrationTitle(i18n, registration)}
              </Text>
              {syncState !== 'synced' && <SyncStateChip state={syncState} />}
            </View>
            <SecondaryText>{`${time} · ${createdByName}`}</SecondaryText>
            {order && (
              <Text variant="titleSmall" style={{color: colors.brandText}}>
                {order.title}
              </Text>
            )}
            {!!comment && (
              <Text
                variant="bodyLarge"
                numberOfLines={4}
                style={styles.comment}>
                {comment}
              </Text>
            )}
          </View>
        </TouchableRipple>
        {registration.photoCount > 0 && (
          <View style={styles.photos}>
            <RegistrationPhotos registrationId={id} />
          </View>
        )}
      </ContentCard>
    </TimelineStep>
  );
};

const styles = StyleSheet.create({
  texts: {padding: spacing.md},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  comment: {marginTop: spacing.xs},
  photos: {paddingHorizontal: spacing.md, paddingBottom: spacing.md},
});

export default HistoryEntry;
