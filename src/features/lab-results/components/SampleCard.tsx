import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {saveLabResult, type ListedSample} from '../../../database/repositories/sampleRepository';
import {formatStreetAddress} from '../../../domain/addresses';
import type {LabResult} from '../../../domain/visits/labResults';
import {countTubes} from '../../../domain/visits/visitMeasures';
import {AppText} from '../../../shared/components/ui/AppText';
import {Icon} from '../../../shared/components/ui/Icon';
import {IconTile} from '../../../shared/components/ui/IconTile';
import {SurfaceCard} from '../../../shared/components/ui/SurfaceCard';
import {Touchable} from '../../../shared/components/ui/Touchable';
import {useDatabaseMutation} from '../../../shared/hooks/useDatabaseMutation';
import {useSettings} from '../../../shared/hooks/useSettings';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';
import {joinDetails, normalizeText} from '../../../shared/utils/text';
import {colors, sizes, spacing} from '../../../theme';
import {LabResultControl} from './LabResultControl';

interface SampleCardProps {
  sample: ListedSample;
  onResultChange(sampleId: string): void;
}

export function SampleCard({sample, onResultChange}: SampleCardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const settings = useSettings();
  // One action per card: a shared one would ignore a tap on the next card while this one saves.
  const saveAction = useDatabaseMutation(saveLabResult);
  const {sampleNumber, tubeStart, tubeEnd, depositCategory, agentName, visitId} = sample;
  const title = t('labResults.sampleTitle', {
    count: countTubes([sample]),
    sampleNumber,
    tubeStart,
    tubeEnd,
  });
  const address = formatStreetAddress(sample.address);
  const details = joinDetails([
    depositCategory && `${depositCategory} ${t(`terms.depositCategories.${depositCategory}`)}`,
    normalizeText(agentName) !== normalizeText(settings.agentName) && agentName,
  ]);

  function saveResult(result: LabResult): void {
    onResultChange(sample.id);
    saveAction.runAction({sampleId: sample.id, result});
  }

  return (
    <SurfaceCard>
      <Touchable
        aria-label={joinDetails([title, address, details])}
        accessibilityHint={t('labResults.openVisit')}
        onPress={() => navigation.navigate('VisitForm', {visitId})}
        style={styles.summary}
      >
        <IconTile icon="flask-outline" tone="lab" />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color={colors.secondaryText}>
            {address}
          </AppText>
          {details !== '' && (
            <AppText variant="captionStrong" color={colors.secondaryText}>
              {details}
            </AppText>
          )}
        </View>
        <Icon name="chevron-forward" color={colors.secondaryText} />
      </Touchable>
      <LabResultControl label={title} result={sample} onChange={saveResult} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: sizes.touchHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: {flex: 1},
});
