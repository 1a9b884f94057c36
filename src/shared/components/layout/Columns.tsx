import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../theme';

interface ColumnsProps {
  children: ReactNode;
  /** Relative widths, one per child. Equal by default. */
  weights?: readonly number[];
}

/** Divides the available width between fields, buttons or figures. */
export function Columns({children, weights}: ColumnsProps): ReactElement {
  const columns = Children.toArray(children) as ReactElement[];
  return (
    <View style={styles.columns}>
      {columns.map((column, index) => (
        <View key={column.key} style={{flex: weights?.[index] ?? 1}}>
          {column}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', gap: spacing.sm},
});
