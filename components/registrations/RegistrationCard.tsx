import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Text} from 'react-native-paper';
import {
  getLocationLabel,
  getRegistrationTitle,
} from '../../locales/registrationTexts';
import type {Registration} from '../../models/registration';
import ContentCard from '../common/ContentCard';
import SecondaryText from '../common/SecondaryText';
import SyncStateChip from '../common/SyncStateChip';
import {
  markerColors,
  radius,
  spacing,
  tabularDigits,
  useAppTheme,
} from '../common/theme';
import {useFormatter} from '../common/useFormatter';
import FollowUpChip from './FollowUpChip';
import {APPEARANCE_BY_TYPE} from './typeAppearance';
import TypeThumbnail from './TypeThumbnail';

interface RegistrationCardProps {
  registration: Registration;
  /** Fills the thumbnail in place of the type's icon. */
  photo?: ReactNode;
  /** A colleague's record shows its author in place of the sync state. */
  isOwn: boolean;
  onPress(): void;
}

const RegistrationCard = ({
  registration,
  photo,
  isOwn,
  onPress,
}: RegistrationCardProps) => {
  const {t, i18n} = useTranslation();
  const {colors} = useAppTheme();
  const {type, location, createdAt, createdByName, syncState, followUp} =
    registration;
  const {icon, tone} = APPEARANCE_BY_TYPE[type];
  const time = useFormatter().formatTime(createdAt);

  return (
    <ContentCard onPress={onPress} contentStyle={styles.card}>
      <View style={styles.thumbnail}>
        {photo || <TypeThumbnail type={type} />}
        {!!photo && (
          <View style={[styles.badge, {backgroundColor: markerColors[tone]}]}>
            <Icon source={icon} size={14} color={colors.onBrand} />
          </View>
        )}
      </View>
      <View style={styles.texts}>
        <Text variant="titleMedium" numberOfLines={2}>
          {getRegistrationTitle(i18n, registration)}
        </Text>
        <Text
          variant="titleSmall"
          style={[tabularDigits, {color: colors.brandText}]}>
          {getLocationLabel(location)}
        </Text>
        <View style={styles.footer}>
          <SecondaryText>{`${t(`registrations.shortTypes.${type}`)} · ${time}`}</SecondaryText>
          {isOwn ? (
            <SyncStateChip state={syncState} />
          ) : (
            <View style={styles.author}>
              <Icon
                source="account-outline"
                size={16}
                color={colors.secondaryText}
              />
              <SecondaryText numberOfLines={1} style={styles.authorName}>
                {createdByName}
              </SecondaryText>
            </View>
          )}
        </View>
        {followUp && (
          <View style={styles.footer}>
            <FollowUpChip followUp={followUp} />
          </View>
        )}
      </View>
    </ContentCard>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  thumbnail: {
    width: 76,
    height: 76,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.pill,
  },
  texts: {flex: 1},
  footer: {
    minHeight: 26,
    marginTop: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  author: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  authorName: {flexShrink: 1},
});

export default RegistrationCard;
