import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import SecondaryText from '../../components/common/SecondaryText';
import Sheet from '../../components/common/Sheet';
import {spacing} from '../../components/common/theme';
import type {RegistrationDraft} from '../../models/registrationDraft';
import {discardDraft, keepDraft} from '../../redux/actions/registrationActions';
import {useAppDispatch} from '../../redux/hooks';
import type {LeaveGuard} from '../common/useLeaveGuard';

interface LeaveDraftSheetProps {
  draft: RegistrationDraft;
  guard: LeaveGuard;
}

const LeaveDraftSheet = ({draft, guard}: LeaveDraftSheetProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();

  const keepDraftAndLeave = async () =>
    (await dispatch(keepDraft(draft)))
      ? guard.confirmLeave()
      : guard.cancelLeave();
  const discardDraftAndLeave = () => {
    dispatch(discardDraft(draft));
    guard.confirmLeave();
  };

  return (
    <Sheet
      title={t('registrations.draft.leaveTitle')}
      onClose={guard.cancelLeave}>
      <SecondaryText variant="bodyLarge">
        {t('registrations.draft.leaveMessage')}
      </SecondaryText>
      <ActionButton
        label={t('registrations.draft.keep')}
        onPress={keepDraftAndLeave}
        style={styles.keepButton}
      />
      <ActionButton
        variant="dangerText"
        label={t('registrations.draft.discard')}
        onPress={discardDraftAndLeave}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({keepButton: {marginTop: spacing.sm}});

export default LeaveDraftSheet;
