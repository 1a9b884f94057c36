import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {RowGroup} from '../../../../shared/components/ui/RowGroup';
import {SurfaceCard} from '../../../../shared/components/ui/SurfaceCard';
import {spacing} from '../../../../theme';
import {Footnote} from '../Footnote';

interface RowsCardProps {
  title: string;
  emptyMessage: string;
  children: ReactNode;
  footer?: ReactNode;
}

export function RowsCard({title, emptyMessage, children, footer}: RowsCardProps): ReactElement {
  return (
    <SurfaceCard title={title}>
      {Children.count(children) === 0 ? (
        <Footnote>{emptyMessage}</Footnote>
      ) : (
        <View style={styles.rows}>
          <RowGroup>{children}</RowGroup>
        </View>
      )}
      {footer}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  // The rows have their own padding.
  rows: {marginHorizontal: -spacing.lg, marginVertical: -spacing.sm},
});
