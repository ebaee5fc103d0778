import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Sheet from '../common/Sheet';
import {radius, spacing} from '../common/theme';
import {useIsCompactHeight} from '../common/useIsCompactHeight';
import IssueRow from './IssueRow';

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

/** On a low screen the issues share one line, so that the map stays in view. */
const IssueList = ({issues}: IssueListProps) => {
  const {t} = useTranslation();
  const isCollapsed = useIsCompactHeight();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (issues.length === 0) {
    return null;
  }
  const list = (
    <View aria-live="polite" style={styles.list}>
      {issues.map(({name, fixLabel, onFix}) => (
        <IssueRow
          key={name}
          icon={ICON_BY_ISSUE[name]}
          title={t(`tracking.issues.${name}.title`)}
          description={t(`tracking.issues.${name}.description`)}
          actionLabel={fixLabel}
          onPress={() => {
            setIsSheetOpen(false);
            onFix();
          }}
        />
      ))}
    </View>
  );
  const summary = (
    <View aria-live="polite" style={styles.list}>
      <IssueRow
        icon={ICON_BY_ISSUE[issues[0].name]}
        title={t(`tracking.issues.${issues[0].name}.title`)}
        actionLabel={t('tracking.issues.show', {count: issues.length})}
        onPress={() => setIsSheetOpen(true)}
      />
    </View>
  );
  return (
    <>
      {isCollapsed ? summary : list}
      {isSheetOpen && (
        <Sheet
          title={t('tracking.issues.title')}
          onClose={() => setIsSheetOpen(false)}>
          {list}
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  list: {
    marginBottom: spacing.sm,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});

export default IssueList;
