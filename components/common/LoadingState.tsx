import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import ActionButton from './ActionButton';
import StateMessage from './StateMessage';
import {spacing, useAppTheme} from './theme';

interface LoadingStateProps {
  /** The query that has no data yet. If it failed, a retry is offered. */
  query?: {isError: boolean; refetch(): unknown};
}

const LoadingState = ({query}: LoadingStateProps) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();

  if (query?.isError) {
    return (
      <StateMessage
        icon="alert-circle-outline"
        tone="error"
        title={t('common.loadFailed.title')}
        message={t('common.loadFailed.message')}>
        <ActionButton label={t('common.tryAgain')} onPress={query.refetch} />
      </StateMessage>
    );
  }
  return (
    <View style={styles.container}>
      <ActivityIndicator
        size="large"
        color={colors.brandText}
        aria-label={t('common.loading')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flex: 1, justifyContent: 'center', padding: spacing.xl},
});

export default LoadingState;
