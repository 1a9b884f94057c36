import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {sizes} from '../../../theme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: string;
}

export function IconButton({icon, label, onPress, color}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={sizes.largeIcon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchHeight,
    height: sizes.touchHeight,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
