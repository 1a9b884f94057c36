import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {colors, radii, spacing, type Tone} from '../../../theme';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {AppText} from '../ui/AppText';
import type {IconName} from '../ui/Icon';
import {IconTile} from '../ui/IconTile';
import {Overlay} from './Overlay';

const MAX_WIDTH = 400;

interface DialogProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message?: string;
  onDismiss(): void;
  /** The dialog's buttons, after any other content. */
  children: ReactNode;
}

/** Open while mounted. For a yes or no question, use `requestConfirmation` from useFeedback. */
export function Dialog({
  icon,
  tone,
  title,
  message,
  onDismiss,
  children,
}: DialogProps): ReactElement {
  useAnnouncement(title);
  return (
    <Overlay placement="center" hasDismissibleScrim={false} onDismiss={onDismiss}>
      <View role="dialog" aria-label={title} style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.summary}>
            <IconTile icon={icon} tone={tone} shape="circle" />
            <AppText variant="title" role="heading" style={styles.text}>
              {title}
            </AppText>
            {message ? (
              <AppText color={colors.secondaryText} style={styles.text}>
                {message}
              </AppText>
            ) : null}
          </View>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    flexShrink: 1,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.overlay,
    backgroundColor: colors.surface,
  },
  content: {gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xxl},
  summary: {alignItems: 'center', gap: spacing.md},
  text: {alignSelf: 'stretch', textAlign: 'center'},
});
