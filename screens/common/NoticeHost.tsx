import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Portal, Snackbar} from 'react-native-paper';
import ActionButton from '../../components/common/ActionButton';
import IconBadge from '../../components/common/IconBadge';
import SecondaryText from '../../components/common/SecondaryText';
import Sheet from '../../components/common/Sheet';
import {radius, spacing} from '../../components/common/theme';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {
  dismissNotice,
  dismissToast,
  selectNotice,
  selectToast,
} from '../../redux/slices/noticeSlice';

const TOAST_DURATION_MS = 3000;

const ICON_BY_TONE = {
  info: 'information-outline',
  success: 'check',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** The app's one sheet for notices, and its toast. */
const NoticeHost = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const notice = useAppSelector(selectNotice);
  const toast = useAppSelector(selectToast);
  const closeNotice = () => dispatch(dismissNotice());

  return (
    <>
      {notice && (
        <Sheet title={notice.title} onClose={closeNotice}>
          <View style={styles.notice}>
            <IconBadge
              icon={ICON_BY_TONE[notice.tone]}
              tone={notice.tone}
              size={48}
            />
            <SecondaryText variant="bodyLarge" style={styles.message}>
              {notice.message}
            </SecondaryText>
          </View>
          <ActionButton label={t('common.ok')} onPress={closeNotice} />
        </Sheet>
      )}
      {toast !== null && (
        <Portal key={toast}>
          <Snackbar
            visible
            duration={TOAST_DURATION_MS}
            onDismiss={() => dispatch(dismissToast())}
            wrapperStyle={styles.toastPosition}
            style={styles.toast}>
            {toast}
          </Snackbar>
        </Portal>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginBottom: spacing.sm,
  },
  message: {flex: 1},
  // Above the tab bar and a screen's footer.
  toastPosition: {bottom: 80},
  toast: {borderRadius: radius.control},
});

export default NoticeHost;
