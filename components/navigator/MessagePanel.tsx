import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import ActionButton from '../common/ActionButton';
import IconBadge from '../common/IconBadge';
import SecondaryText from '../common/SecondaryText';
import {spacing} from '../common/theme';
import MapCard from './MapCard';

interface MessagePanelProps {
  icon: string;
  title: string;
  message: string;
  action?: {label: string; onPress(): void};
}

/** Says why there is no road reference to show. */
const MessagePanel = ({icon, title, message, action}: MessagePanelProps) => (
  <MapCard style={styles.card}>
    <View style={styles.row}>
      <IconBadge icon={icon} tone={action ? 'warning' : 'brand'} size={48} />
      <View style={styles.texts}>
        <Text variant="titleMedium" role="heading">
          {title}
        </Text>
        <SecondaryText>{message}</SecondaryText>
      </View>
    </View>
    {action && <ActionButton variant="tonal" {...action} />}
  </MapCard>
);

const styles = StyleSheet.create({
  card: {padding: spacing.lg, gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});

export default MessagePanel;
