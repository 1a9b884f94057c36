import {CommonActions} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {deleteDraft} from '../../../database/repositories/draftRepository';
import type {Draft} from '../../../domain/drafts/Draft';
import {formatLocalizedDate} from '../../../i18n/dateFormats';
import {Columns} from '../../../shared/components/layout/Columns';
import {InlineStack} from '../../../shared/components/layout/InlineStack';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {AppText} from '../../../shared/components/ui/AppText';
import {IconTile} from '../../../shared/components/ui/IconTile';
import {SurfaceCard} from '../../../shared/components/ui/SurfaceCard';
import {useDatabaseMutation} from '../../../shared/hooks/useDatabaseMutation';
import {useFeedback} from '../../../shared/hooks/useFeedback';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import type {RouteName} from '../../../shared/navigation/routes';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';
import {joinDetails} from '../../../shared/utils/text';
import {colors, spacing, tones} from '../../../theme';

const FORM_ROUTES: Record<Draft['kind'], RouteName> = {
  VISIT: 'VisitForm',
  PROPERTY: 'PropertyForm',
};

interface DraftCardProps {
  draft: Draft;
}

export function DraftCard({draft}: DraftCardProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const {requestConfirmation} = useFeedback();
  const deleteAction = useDatabaseMutation(deleteDraft);

  function resumeDraft(): void {
    navigation.dispatch(CommonActions.navigate(FORM_ROUTES[draft.kind], draft.routeParams));
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      tone: 'warning',
      title: t('visits.drafts.discardTitle'),
      message: t('visits.drafts.discardMessage'),
      confirmLabel: t('common.actions.discard'),
    });
    if (isConfirmed) {
      await deleteAction.runAction(draft);
    }
  }

  return (
    <SurfaceCard style={styles.card}>
      <InlineStack gap={spacing.md}>
        <IconTile icon="create-outline" tone="warning" />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{t(`visits.drafts.kinds.${draft.kind}`)}</AppText>
          <AppText variant="caption" color={colors.secondaryText} numberOfLines={3}>
            {joinDetails([
              draft.title,
              formatLocalizedDate(draft.updatedAt, 'dayMonthTime', language),
            ])}
          </AppText>
        </View>
      </InlineStack>
      <Columns>
        <ActionButton
          variant="secondary"
          label={t('common.actions.discard')}
          isBusy={deleteAction.isRunning}
          onPress={confirmDiscard}
        />
        <ActionButton label={t('visits.drafts.resume')} onPress={resumeDraft} />
      </Columns>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: {borderWidth: 1, borderColor: tones.warning.solid},
  texts: {flex: 1},
});
