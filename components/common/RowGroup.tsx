import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import ContentCard from './ContentCard';
import {spacing} from './theme';

interface RowGroupProps {
  children: ReactNode;
}

/** A card of `ListRow` or `DetailRow` children with dividers between them. */
const RowGroup = ({children}: RowGroupProps) => (
  <ContentCard isFullBleed>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
  </ContentCard>
);

const styles = StyleSheet.create({
  divider: {marginHorizontal: spacing.lg},
});

export default RowGroup;
