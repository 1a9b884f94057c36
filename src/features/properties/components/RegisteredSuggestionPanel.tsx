import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatStreetAddress} from '../../../domain/addresses';
import type {RegisteredSuggestion} from '../../../domain/properties/suggestion';
import {InlineStack} from '../../../shared/components/layout/InlineStack';
import {AppText} from '../../../shared/components/ui/AppText';
import {Chip} from '../../../shared/components/ui/Chip';
import {joinDetails} from '../../../shared/utils/text';
import {colors} from '../../../theme';
import type {SuggestionActions} from '../hooks/useSuggestionActions';
import {CompleteBlockChip} from './CompleteBlockChip';
import {QuickVisitButtons} from './QuickVisitButtons';

interface RegisteredSuggestionPanelProps {
  suggestion: RegisteredSuggestion;
  actions: SuggestionActions;
  onLeaveRecovery?(): void;
}

export function RegisteredSuggestionPanel({
  suggestion,
  actions,
  onLeaveRecovery,
}: RegisteredSuggestionPanelProps): ReactElement {
  const {t} = useTranslation();
  const {property, reason, canCompleteBlock} = suggestion;
  const heading = t(`properties.bar.headings.${reason}`);
  const address = formatStreetAddress(property);
  return (
    <>
      <View accessible role="group" aria-label={`${heading}: ${address}`}>
        <AppText variant="caption" color={colors.secondaryText}>
          {joinDetails([heading, t('terms.namedBlock', {block: property.block})])}
        </AppText>
        <AppText variant="title">{address}</AppText>
      </View>
      {canCompleteBlock && (
        <InlineStack>
          <CompleteBlockChip block={property.block} actions={actions} />
        </InlineStack>
      )}
      {reason === 'RECOVERY' && onLeaveRecovery && (
        <InlineStack>
          <Chip
            label={t('properties.bar.backToBlock')}
            icon="return-up-back"
            onPress={onLeaveRecovery}
          />
        </InlineStack>
      )}
      <QuickVisitButtons target={{property}} actions={actions} />
    </>
  );
}
