import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {InlineStack} from '../../../shared/components/layout/InlineStack';
import {AppText} from '../../../shared/components/ui/AppText';
import {ProgressBar} from '../../../shared/components/ui/ProgressBar';
import {spacing, type Tone} from '../../../theme';
import {Footnote} from './Footnote';

interface BarFigureProps {
  title: string;
  valueText: string;
  segments: ReadonlyArray<{value: number; tone: Tone}>;
  /** The value that fills the bar. */
  total: number;
  detail?: string;
  icon?: ReactNode;
  pill?: ReactNode;
}

/** One row of a horizontal bar chart. */
export function BarFigure({
  title,
  valueText,
  segments,
  total,
  detail,
  icon,
  pill,
}: BarFigureProps): ReactElement {
  return (
    <View style={styles.figure}>
      <InlineStack>
        {icon}
        <AppText variant="bodyMedium" style={styles.fill}>
          {title}
        </AppText>
        <AppText variant="bodyStrong">{valueText}</AppText>
      </InlineStack>
      <View aria-hidden>
        <ProgressBar label={title} segments={segments} total={total} />
      </View>
      {detail !== undefined && (
        <InlineStack>
          <View style={styles.fill}>
            <Footnote>{detail}</Footnote>
          </View>
          {pill}
        </InlineStack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {gap: spacing.xs + spacing.xxs, paddingVertical: spacing.xxs},
  fill: {flex: 1},
});
