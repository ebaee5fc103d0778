import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Text, TouchableRipple} from 'react-native-paper';
import {radius, spacing, touchSize, useAppTheme} from '../common/theme';

const ICON_BY_ISSUE = {
  storageFailure: 'content-save-alert-outline',
  locationFailure: 'pause-circle-outline',
  location: 'map-marker-off-outline',
  preciseLocation: 'crosshairs-question',
  backgroundLocation: 'map-marker-alert-outline',
  battery: 'battery-alert-variant-outline',
  roadData: 'road-variant',
};

/** Something that breaks or degrades a recording, with its fix. */
export interface RecordingIssue {
  name: keyof typeof ICON_BY_ISSUE;
  fixLabel: string;
  onFix(): void;
}

interface IssueListProps {
  issues: RecordingIssue[];
}

const IssueList = ({issues}: IssueListProps) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();

  return (
    issues.length > 0 && (
      <View
        aria-live="polite"
        style={[styles.list, {backgroundColor: colors.warningContainer}]}>
        {issues.map(({name, fixLabel, onFix}) => (
          <TouchableRipple key={name} role="button" onPress={() => onFix()}>
            <View style={styles.row}>
              <Icon
                source={ICON_BY_ISSUE[name]}
                size={24}
                color={colors.warning}
              />
              <View style={styles.texts}>
                <Text variant="titleSmall">
                  {t(`tracking.issues.${name}.title`)}
                </Text>
                <Text variant="bodyMedium">
                  {t(`tracking.issues.${name}.description`)}
                </Text>
              </View>
              <Text
                variant="titleSmall"
                style={[styles.fix, {color: colors.brandText}]}>
                {fixLabel}
              </Text>
            </View>
          </TouchableRipple>
        ))}
      </View>
    )
  );
};

const styles = StyleSheet.create({
  list: {
    marginBottom: spacing.sm,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  row: {
    minHeight: touchSize.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: {flex: 1},
  fix: {maxWidth: '34%', textAlign: 'right'},
});

export default IssueList;
