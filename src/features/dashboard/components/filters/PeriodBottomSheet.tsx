import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  findPeriodPreset,
  getPresetPeriod,
  PERIOD_PRESETS,
  type Period,
} from '../../../../domain/indicators/periods';
import {ChipGroup} from '../../../../shared/components/form/ChipGroup';
import {FormScrollView} from '../../../../shared/components/form/FormScrollView';
import {BottomSheet} from '../../../../shared/components/overlay/BottomSheet';
import {Divider} from '../../../../shared/components/ui/Divider';
import {useToday} from '../../../../shared/hooks/useToday';
import {PeriodForm} from './PeriodForm';

interface PeriodBottomSheetProps {
  period: Period;
  onChange(period: Period): void;
  onClose(): void;
}

export function PeriodBottomSheet({
  period,
  onChange,
  onClose,
}: PeriodBottomSheetProps): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const title = t('dashboard.filters.names.period');

  function selectPeriod(selectedPeriod: Period): void {
    onClose();
    onChange(selectedPeriod);
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <FormScrollView>
        <ChipGroup
          label={title}
          options={PERIOD_PRESETS.map(value => ({
            value,
            label: t(`dashboard.period.presets.${value}`),
          }))}
          value={findPeriodPreset(period, today)}
          onChange={preset => selectPeriod(getPresetPeriod(preset, today))}
        />
        <Divider />
        <PeriodForm period={period} onSubmit={selectPeriod} />
      </FormScrollView>
    </BottomSheet>
  );
}
