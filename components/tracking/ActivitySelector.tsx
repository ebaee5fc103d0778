import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Text, TouchableRipple} from 'react-native-paper';
import {TRACK_ACTIVITIES, type TrackActivity} from '../../models/track';
import {radius, shadow, spacing, touchSize, useAppTheme} from '../common/theme';
import {ICON_BY_ACTIVITY} from './activityIcons';

interface ActivitySelectorProps {
  selectedActivity: TrackActivity;
  onSelect(activity: TrackActivity): void;
}

const ActivitySelector = ({
  selectedActivity,
  onSelect,
}: ActivitySelectorProps) => {
  const {t} = useTranslation();
  const {action, card, onBrand, text} = useAppTheme().colors;

  const renderOption = (activity: TrackActivity) => {
    const isSelected = activity === selectedActivity;
    const color = isSelected ? onBrand : text;
    const label = t(`tracking.activities.${activity}`);
    return (
      <TouchableRipple
        key={activity}
        borderless
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        onPress={() => onSelect(activity)}
        style={[styles.option, {backgroundColor: isSelected ? action : card}]}>
        <View style={styles.content}>
          <Icon source={ICON_BY_ACTIVITY[activity]} size={24} color={color} />
          <Text variant="labelMedium" style={[styles.label, {color}]}>
            {label}
          </Text>
        </View>
      </TouchableRipple>
    );
  };

  return (
    <View
      role="radiogroup"
      aria-label={t('tracking.setup.activity')}
      style={styles.grid}>
      {TRACK_ACTIVITIES.map(renderOption)}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  option: {
    flexGrow: 1,
    flexBasis: '22%',
    minWidth: 140,
    borderRadius: radius.card,
    boxShadow: shadow.card,
  },
  content: {
    minHeight: touchSize.primary,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  label: {flex: 1},
});

export default ActivitySelector;
