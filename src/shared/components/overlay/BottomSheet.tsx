import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radii, sizes, spacing} from '../../../theme';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {InlineStack} from '../layout/InlineStack';
import {AppText} from '../ui/AppText';
import {IconButton} from '../ui/IconButton';
import {Overlay} from './Overlay';

interface BottomSheetProps {
  title: string;
  subtitle?: string;
  /** Fills the available height, which a VirtualList inside it needs. */
  isFullHeight?: boolean;
  onClose(): void;
  /** Brings its own padding and scrolling, as ScrollContent and VirtualList do. */
  children: ReactNode;
}

/** Open while mounted. */
export function BottomSheet({
  title,
  subtitle,
  isFullHeight = false,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  useAnnouncement(title);
  return (
    <Overlay placement="bottom" hasDismissibleScrim onDismiss={onClose}>
      <View
        role="dialog"
        aria-label={title}
        style={[styles.panel, isFullHeight && styles.fill, {paddingBottom: insets.bottom}]}
      >
        <View style={styles.handle} />
        <InlineStack style={styles.header}>
          <View style={styles.fill}>
            <AppText variant="title" role="heading" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="detail" color={colors.secondaryText} numberOfLines={3}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          <IconButton icon="close" label={t('common.actions.close')} onPress={onClose} />
        </InlineStack>
        {children}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.overlay,
    borderTopRightRadius: radii.overlay,
    backgroundColor: colors.surface,
  },
  fill: {flex: 1},
  handle: {
    width: sizes.chip,
    height: spacing.xs,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  header: {paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.xs},
});
