import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {InlineStack} from '../../../shared/components/layout/InlineStack';
import {AppText} from '../../../shared/components/ui/AppText';
import {IconTile} from '../../../shared/components/ui/IconTile';
import {SurfaceCard} from '../../../shared/components/ui/SurfaceCard';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {joinDetails} from '../../../shared/utils/text';
import {colors, spacing} from '../../../theme';
import {describeSource} from '../utils/describeSource';
import {isAwaitingBlock, type PreviewFile} from '../utils/loadMergePreview';
import {DefaultBlockForm} from './DefaultBlockForm';
import {RejectionBanner} from './RejectionBanner';
import {SOURCE_APPEARANCES} from './sourceAppearances';
import {SourceWarnings} from './SourceWarnings';

const REJECTED_APPEARANCE = {icon: 'document-outline', tone: 'danger'} as const;

interface PreviewFileCardProps {
  file: PreviewFile;
  onDefaultBlockSubmit(file: PreviewFile, defaultBlock: string): void;
}

export function PreviewFileCard({file, onDefaultBlockSubmit}: PreviewFileCardProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {name, source, rejection, defaultBlock} = file;
  // Only a property list can be waiting for its default block.
  const kind = source?.kind ?? 'PROPERTIES';
  const kindTitle = rejection ? t('fileImport.file.rejected') : t(`fileImport.kinds.${kind}.title`);
  const agentName = source?.agentName;
  const details = joinDetails([
    source && describeSource(source, t, language),
    defaultBlock && t('terms.namedBlock', {block: defaultBlock}),
    kind !== 'BACKUP' && name,
  ]);
  return (
    <SurfaceCard>
      <InlineStack gap={spacing.md}>
        <IconTile {...(rejection ? REJECTED_APPEARANCE : SOURCE_APPEARANCES[kind])} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" role="heading">
            {agentName ? t('fileImport.file.titleWithAgent', {kindTitle, agentName}) : kindTitle}
          </AppText>
          <AppText variant="detail" color={colors.secondaryText}>
            {details}
          </AppText>
        </View>
      </InlineStack>
      {rejection && <RejectionBanner cause={rejection} />}
      {source && <SourceWarnings source={source} />}
      {isAwaitingBlock(file) && (
        <DefaultBlockForm onSubmit={block => onDefaultBlockSubmit(file, block)} />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  texts: {flex: 1},
});
