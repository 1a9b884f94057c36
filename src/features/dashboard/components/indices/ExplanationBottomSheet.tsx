import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {RISK_LEVELS} from '../../../../domain/indicators/riskLevel';
import {formatInteger} from '../../../../i18n/numberFormats';
import {InlineStack} from '../../../../shared/components/layout/InlineStack';
import {ScrollContent} from '../../../../shared/components/layout/ScrollContent';
import {BottomSheet} from '../../../../shared/components/overlay/BottomSheet';
import {AppText} from '../../../../shared/components/ui/AppText';
import {Banner} from '../../../../shared/components/ui/Banner';
import {Divider} from '../../../../shared/components/ui/Divider';
import {SurfaceCard} from '../../../../shared/components/ui/SurfaceCard';
import {useLanguage} from '../../../../shared/hooks/useLanguage';
import {colors} from '../../../../theme';
import type {IndexExplanation} from '../../hooks/useIndexExplanation';
import {CalculationLine} from './CalculationLine';
import {RiskPill} from './RiskPill';

interface ExplanationBottomSheetProps {
  explanation: IndexExplanation;
  onClose(): void;
}

export function ExplanationBottomSheet({
  explanation,
  onClose,
}: ExplanationBottomSheetProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {title, valueText, numerator, divisor, description, hasRiskLevels} = explanation;
  return (
    <BottomSheet title={title} onClose={onClose}>
      <ScrollContent>
        <SurfaceCard style={styles.calculation}>
          <CalculationLine
            label={numerator.label}
            valueText={formatInteger(numerator.value, language)}
          />
          <CalculationLine
            operator="÷"
            label={divisor.label}
            valueText={formatInteger(divisor.value, language)}
          />
          <CalculationLine
            operator="×"
            label={t('dashboard.explanations.perHundred')}
            valueText="100"
          />
          <Divider />
          <CalculationLine
            operator="="
            label={t('dashboard.explanations.result')}
            valueText={valueText}
          />
        </SurfaceCard>
        {divisor.value === 0 && (
          <Banner
            icon="information-circle"
            tone="info"
            message={t('dashboard.explanations.zeroDivisor')}
          />
        )}
        <AppText color={colors.secondaryText}>{description}</AppText>
        {hasRiskLevels &&
          RISK_LEVELS.map(riskLevel => (
            <InlineStack key={riskLevel} style={styles.level}>
              <RiskPill riskLevel={riskLevel} />
              <AppText variant="label">{t(`dashboard.risk.ranges.${riskLevel}`)}</AppText>
            </InlineStack>
          ))}
      </ScrollContent>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  calculation: {backgroundColor: colors.background},
  level: {justifyContent: 'space-between'},
});
