import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {IndexName, Indicators} from '../../../../domain/indicators/computeIndicators';
import {InlineStack} from '../../../../shared/components/layout/InlineStack';
import {AppText} from '../../../../shared/components/ui/AppText';
import {Icon} from '../../../../shared/components/ui/Icon';
import {colors, sizes, spacing} from '../../../../theme';
import {useIndexExplanation} from '../../hooks/useIndexExplanation';
import {ExplanationButton} from './ExplanationButton';

interface IndexFigureProps {
  indexName: IndexName;
  indicators: Indicators;
  /** A headline figure is larger and takes its name from the title of its card. */
  isHeadline?: boolean;
}

export function IndexFigure({
  indexName,
  indicators,
  isHeadline = false,
}: IndexFigureProps): ReactElement {
  const explanation = useIndexExplanation(indexName, indicators);
  return (
    <ExplanationButton explanation={explanation}>
      <InlineStack gap={spacing.xs}>
        <AppText variant={isHeadline ? 'headline' : 'counter'}>{explanation.valueText}</AppText>
        <Icon
          name="information-circle-outline"
          size={isHeadline ? sizes.icon : sizes.smallIcon}
          color={colors.secondaryText}
        />
      </InlineStack>
      {!isHeadline && (
        <AppText variant="caption" color={colors.secondaryText} style={styles.caption}>
          {explanation.title}
        </AppText>
      )}
    </ExplanationButton>
  );
}

const styles = StyleSheet.create({
  caption: {marginTop: spacing.xxs},
});
