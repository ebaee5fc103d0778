import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {SafeAreaView} from 'react-native-safe-area-context';
import IconAction, {type IconActionProps} from './IconAction';
import {spacing, useAppTheme} from './theme';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  leadingAction?: IconActionProps;
  actions?: IconActionProps[];
  /** For a header on top of `CurvedField`. */
  isTransparent?: boolean;
}

const ScreenHeader = ({
  title,
  subtitle,
  leadingAction,
  actions = [],
  isTransparent,
}: ScreenHeaderProps) => {
  const {colors} = useAppTheme();
  const textStyle = {color: colors.onBrand};

  return (
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={!isTransparent && {backgroundColor: colors.brand}}>
      <View style={styles.row}>
        {leadingAction && (
          <IconAction color={colors.onBrand} {...leadingAction} />
        )}
        <View
          style={[styles.titles, !leadingAction && styles.titlesWithoutAction]}>
          <Text
            variant="titleLarge"
            role="heading"
            numberOfLines={2}
            style={textStyle}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="bodyMedium" numberOfLines={2} style={textStyle}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions.map(action => (
          <IconAction key={action.icon} color={colors.onBrand} {...action} />
        ))}
      </View>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
  titles: {flex: 1, marginHorizontal: spacing.xs},
  titlesWithoutAction: {marginLeft: spacing.md},
});

export default ScreenHeader;
