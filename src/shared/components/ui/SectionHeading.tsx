import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../theme';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';

interface SectionHeadingProps {
  title: string;
  icon?: IconName;
  trailing?: ReactNode;
}

export function SectionHeading({title, icon, trailing}: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      {icon && <IconTile icon={icon} tone="danger" shape="small" />}
      <AppText variant="overline" role="heading" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm},
  title: {flexGrow: 1, flexShrink: 1},
});
