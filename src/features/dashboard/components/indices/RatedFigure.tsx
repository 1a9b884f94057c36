import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {InlineStack} from '../../../../shared/components/layout/InlineStack';
import {spacing} from '../../../../theme';
import {Footnote} from '../Footnote';

interface RatedFigureProps {
  children: ReactNode;
  pill: ReactNode;
  detail?: string;
}

/** A figure with its rating at the end of the line, or below it when both do not fit. */
export function RatedFigure({children, pill, detail}: RatedFigureProps): ReactElement {
  return (
    <View style={styles.figure}>
      <InlineStack gap={spacing.xs} style={styles.line}>
        {children}
        {pill}
      </InlineStack>
      {detail !== undefined && <Footnote>{detail}</Footnote>}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {gap: spacing.xs},
  line: {flexWrap: 'wrap', justifyContent: 'space-between'},
});
