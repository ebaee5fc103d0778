import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ActionButton from './ActionButton';
import SecondaryText from './SecondaryText';
import Sheet from './Sheet';
import {spacing} from './theme';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
}

const ConfirmationSheet = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  onConfirm,
  onCancel,
  children,
}: ConfirmationSheetProps) => {
  const {t} = useTranslation();

  return (
    <Sheet title={title} onClose={onCancel}>
      <SecondaryText variant="bodyLarge">{message}</SecondaryText>
      {children}
      <View style={styles.buttons}>
        <ActionButton
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <ActionButton
          variant="text"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onCancel}
        />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  buttons: {marginTop: spacing.sm, gap: spacing.sm},
});

export default ConfirmationSheet;
