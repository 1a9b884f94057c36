import {Children, Fragment, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../../theme';
import {Divider} from './Divider';
import {SectionHeading} from './SectionHeading';

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** A white card of rows with a divider between each pair. */
export function RowGroup({title, children}: RowGroupProps): ReactElement {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionHeading title={title} />}
      <View style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: spacing.sm},
  card: {overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface},
});
