import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Text, TouchableRipple} from 'react-native-paper';
import ContentCard from '../common/ContentCard';
import SecondaryText from '../common/SecondaryText';
import {radius, spacing, touchSize, useAppTheme} from '../common/theme';

interface TaskCardProps {
  title: string;
  description: string;
  /** Shown on the route button. Empty without a position. */
  distance: string;
  isDone: boolean;
  onPress(): void;
  onRoute(): void;
  /** Beside the texts, or under them when it is too wide. */
  children?: ReactNode;
}

/** An object or a finding in an order. An open one starts with its route button. */
const TaskCard = ({
  title,
  description,
  distance,
  isDone,
  onPress,
  onRoute,
  children,
}: TaskCardProps) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();

  return (
    <ContentCard isFullBleed contentStyle={styles.card}>
      <View style={styles.main}>
        {isDone ? (
          <View
            accessible
            role="img"
            aria-label={t('workOrders.item.done')}
            style={styles.leading}>
            <Icon source="check-circle" size={28} color={colors.success} />
          </View>
        ) : (
          <TouchableRipple
            borderless
            role="button"
            aria-label={t('registry.routeTo', {name: title})}
            aria-valuetext={distance}
            onPress={() => onRoute()}
            style={styles.leading}>
            <>
              <Icon source="directions" size={26} color={colors.brandText} />
              {!!distance && (
                <Text variant="labelSmall" style={{color: colors.brandText}}>
                  {distance}
                </Text>
              )}
            </>
          </TouchableRipple>
        )}
        <TouchableRipple
          borderless
          role="button"
          aria-label={`${title}, ${description}`}
          onPress={() => onPress()}
          style={styles.texts}>
          <View>
            <Text variant="labelLarge">{title}</Text>
            <SecondaryText>{description}</SecondaryText>
          </View>
        </TouchableRipple>
      </View>
      {!!children && <View style={styles.trailing}>{children}</View>}
    </ContentCard>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
  },
  // It takes the spare width, so `trailing` grows only on a line of its own.
  main: {
    flexGrow: 1000,
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -spacing.xs,
  },
  leading: {
    minWidth: touchSize.primary,
    minHeight: touchSize.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
  texts: {
    flex: 1,
    minHeight: touchSize.minimum,
    justifyContent: 'center',
    borderRadius: radius.control / 2,
  },
  trailing: {flexGrow: 1, maxWidth: '100%'},
});

export default TaskCard;
