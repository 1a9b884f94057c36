import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {spacing} from '../../../theme';

interface InlineStackProps {
  children: ReactNode;
  gap?: number;
  style?: StyleProp<ViewStyle>;
}

/** Lays its children out on one line, centred vertically. */
export function InlineStack({children, gap = spacing.sm, style}: InlineStackProps): ReactElement {
  return <View style={[styles.row, {gap}, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
});
