import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {InlineStack} from '../../../../shared/components/layout/InlineStack';

interface RatedFigureProps {
  children: ReactNode;
  pill: ReactNode;
}

/** A figure with its rating at the end of the line, or below it when both do not fit. */
export function RatedFigure({children, pill}: RatedFigureProps): ReactElement {
  return (
    <InlineStack style={styles.line}>
      {children}
      {pill}
    </InlineStack>
  );
}

const styles = StyleSheet.create({
  line: {flexWrap: 'wrap', justifyContent: 'space-between'},
});
