import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import IconAction from '../common/IconAction';
import {darkTheme, spacing} from '../common/theme';

interface DarkHeaderProps {
  title: string;
  onClose(): void;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

const DarkHeader = ({title, onClose, children}: DarkHeaderProps) => {
  const {t} = useTranslation();
  return (
    <View style={styles.header}>
      <IconAction
        icon="close"
        label={t('common.close')}
        color={darkTheme.colors.text}
        onPress={onClose}
      />
      <Text variant="titleMedium" role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
  },
  title: {flex: 1},
});

export default DarkHeader;
