import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ContainerTypeIndex} from '../../../../domain/indicators/breakdowns';
import {formatPercentIndex} from '../../../../i18n/numberFormats';
import {DepositIcon} from '../../../../shared/components/ui/DepositIcon';
import {Icon} from '../../../../shared/components/ui/Icon';
import {SurfaceCard} from '../../../../shared/components/ui/SurfaceCard';
import {useLanguage} from '../../../../shared/hooks/useLanguage';
import {sizes} from '../../../../theme';
import {BarFigure} from '../BarFigure';
import {Footnote} from '../Footnote';
import {ExplanationButton} from '../indices/ExplanationButton';

interface ContainerTypeCardProps {
  indices: readonly ContainerTypeIndex[];
}

export function ContainerTypeCard({indices}: ContainerTypeCardProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();

  function renderRow({
    category,
    positiveCount,
    totalCount,
    value,
  }: ContainerTypeIndex): ReactElement {
    const title = category
      ? `${category} ${t(`terms.depositCategories.${category}`)}`
      : t('dashboard.containerTypes.noCategory');
    const explanation = {
      title: `ITR · ${title}`,
      valueText: formatPercentIndex(value, language),
      numerator: {label: t('dashboard.containerTypes.numerator'), value: positiveCount},
      divisor: {label: t('dashboard.containerTypes.divisor'), value: totalCount},
      description: t('dashboard.explanations.containerTypeIndex'),
    };
    return (
      <ExplanationButton key={title} explanation={explanation}>
        <BarFigure
          icon={
            category ? (
              <DepositIcon category={category} />
            ) : (
              <Icon name="help-circle-outline" size={sizes.largeIcon} />
            )
          }
          title={title}
          valueText={explanation.valueText}
          segments={[{value: positiveCount, tone: 'danger'}]}
          total={totalCount}
          detail={t('dashboard.positiveDeposits', {count: positiveCount})}
        />
      </ExplanationButton>
    );
  }

  return (
    <SurfaceCard title={t('dashboard.containerTypes.title')}>
      {indices.map(renderRow)}
      {indices.length === 0 && <Footnote>{t('dashboard.positives.emptyMessage')}</Footnote>}
    </SurfaceCard>
  );
}
