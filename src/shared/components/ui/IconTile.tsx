import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, tones, type Tone} from '../../../theme';
import {Icon, type IconName} from './Icon';

const SHAPES = {
  small: {length: 28, iconSize: 16, borderRadius: radii.input},
  medium: {length: 44, iconSize: 24, borderRadius: radii.button},
  circle: {length: 64, iconSize: 30, borderRadius: radii.pill},
  largeCircle: {length: 96, iconSize: 44, borderRadius: radii.pill},
};

interface IconTileProps {
  icon: IconName;
  tone: Tone;
  shape?: keyof typeof SHAPES;
}

export function IconTile({icon, tone, shape = 'medium'}: IconTileProps): ReactElement {
  const {length, iconSize, borderRadius} = SHAPES[shape];
  const backgroundColor = tones[tone].tint;
  return (
    <View style={[styles.tile, {width: length, height: length, borderRadius, backgroundColor}]}>
      <Icon name={icon} size={iconSize} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
