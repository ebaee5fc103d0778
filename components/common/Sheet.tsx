import {type ReactNode, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Keyboard,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import {Modalize} from 'react-native-modalize';
import {Portal, Text} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import IconAction from './IconAction';
import {useSheetRegistration} from './SheetBackground';
import {MAX_CONTENT_WIDTH, spacing, useAppTheme} from './theme';

interface SheetProps {
  title: string;
  style?: StyleProp<ViewStyle>;
  onClose(): void;
  children: ReactNode;
}

const SheetModal = ({title, style, onClose, children}: SheetProps) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const modal = useRef<Modalize>(null);
  useSheetRegistration();

  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.open();
  }, []);

  return (
    <Modalize
      ref={modal}
      adjustToContentHeight
      // Modalize compares a height rounded to pixels with an unrounded limit,
      // and on some screens locks a list that is too long to fit.
      disableScrollIfPossible={false}
      handlePosition="inside"
      modalTopOffset={insets.top + spacing.lg}
      onClosed={onClose}
      scrollViewProps={{
        keyboardShouldPersistTaps: 'handled',
        alwaysBounceVertical: false,
      }}
      overlayStyle={styles.overlay}
      handleStyle={{backgroundColor: colors.divider}}
      modalStyle={[styles.modal, {backgroundColor: colors.card}, style]}>
      <View
        testID="sheet"
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.content, {paddingBottom: insets.bottom + spacing.lg}]}>
        <View style={styles.header}>
          <Text variant="titleLarge" role="heading" style={styles.title}>
            {title}
          </Text>
          <IconAction
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        {children}
      </View>
    </Modalize>
  );
};

/**
 * A bottom sheet that is open while it is mounted. It renders in a portal, so
 * `children` have no navigation context.
 */
const Sheet = (props: SheetProps) => (
  <Portal>
    <SheetModal {...props} />
  </Portal>
);

const styles = StyleSheet.create({
  // Lighter than the default, so that a pin on the map behind stays readable.
  overlay: {backgroundColor: 'rgba(3, 10, 24, 0.45)'},
  modal: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: spacing.xl,
    borderTopRightRadius: spacing.xl,
  },
  content: {
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.lg + spacing.xs,
    gap: spacing.md,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
    marginBottom: -spacing.xs,
  },
  title: {flex: 1, paddingVertical: spacing.sm},
});

export default Sheet;
