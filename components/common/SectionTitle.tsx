import {StyleSheet} from 'react-native';
import SecondaryText from './SecondaryText';
import {spacing} from './theme';

interface SectionTitleProps {
  title: string;
}

const SectionTitle = ({title}: SectionTitleProps) => (
  <SecondaryText variant="titleSmall" role="heading" style={styles.title}>
    {title}
  </SecondaryText>
);

const styles = StyleSheet.create({
  title: {marginTop: spacing.xs, marginHorizontal: spacing.xs},
});

export default SectionTitle;
