import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {colors, spacing, type Tone} from '../../../theme';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';

interface CenteredMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function CenteredMessage({
  icon,
  tone = 'info',
  title,
  message,
  children,
}: CenteredMessageProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
      <IconTile icon={icon} tone={tone} shape="largeCircle" />
      <AppText variant="title" role="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText color={colors.secondaryText} style={styles.message}>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  title: {marginTop: spacing.md, textAlign: 'center'},
  message: {textAlign: 'center'},
  actions: {alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.lg},
});
