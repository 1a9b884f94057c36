import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, spacing} from '../../../theme';
import {AppText} from '../ui/AppText';
import {IconButton} from '../ui/IconButton';
import {InlineStack} from './InlineStack';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons or a pill at the end of the title line. */
  actions?: ReactNode;
  /** Fixed controls under the title, such as a search field or filter chips. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  actions,
  children,
}: ScreenHeaderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, {paddingTop: insets.top}]}>
      <InlineStack gap={spacing.xs} style={styles.titleLine}>
        <IconButton
          icon="arrow-back"
          label={t('common.actions.back')}
          onPress={navigation.goBack}
        />
        <View style={styles.titles}>
          <AppText variant="title" role="heading" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color={colors.secondaryText} numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions}
      </InlineStack>
      {children ? <View style={styles.controls}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  titleLine: {padding: spacing.xs},
  titles: {flex: 1},
  controls: {gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
});
