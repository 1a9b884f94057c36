import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {
  MapSelection,
  OvitrapMap,
} from '../../../../database/repositories/ovitrapMapRepository';
import type {OvitrapSummary} from '../../../../domain/ovitraps/ovitrapSummary';
import {ActionButton} from '../../../../shared/components/ui/ActionButton';
import {Divider} from '../../../../shared/components/ui/Divider';
import {IndexMetrics} from '../IndexMetrics';
import {EggBandLegend} from './EggBandLegend';
import {SelectedOvitrapCard} from './SelectedOvitrapCard';

interface HeatMapFooterProps {
  map: OvitrapMap;
  selection: MapSelection | null;
  onRecordReading(ovitrap: OvitrapSummary): void;
}

/** The legend, over the selected ovitrap or, with none selected, the period's indices. */
export function HeatMapFooter({map, selection, onRecordReading}: HeatMapFooterProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <EggBandLegend hasUncountedPoint={map.points.some(point => point.eggCount === null)} />
      <Divider />
      {selection ? (
        <SelectedOvitrapCard selection={selection} />
      ) : (
        <IndexMetrics indices={map.indices} />
      )}
      {selection?.ovitrap.isActive && (
        <ActionButton
          label={t('ovitraps.recordReading')}
          onPress={() => onRecordReading(selection.ovitrap)}
        />
      )}
    </>
  );
}
