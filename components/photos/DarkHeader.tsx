import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import IconAction from '../common/IconAction';
import SecondaryText from '../common/SecondaryText';
import {darkTheme, spacing} from '../common/theme';

interface DarkHeaderProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

const DarkHeader = ({title, subtitle, onClose, children}: DarkHeaderProps) => {
  const {t} = useTranslation();
  return (
    <View style={styles.header}>
      <IconAction
        icon="close"
        label={t('common.close')}
        color={darkTheme.colors.text}
        onPress={onClose}
      />
      <View style={styles.titles}>
        <Text variant="titleMedium" role="heading">
          {title}
        </Text>
        {!!subtitle && <SecondaryText>{subtitle}</SecondaryText>}
      </View>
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
  titles: {flex: 1},
});

export default DarkHeader;
