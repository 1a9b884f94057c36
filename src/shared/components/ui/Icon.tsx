import {Ionicons, type IoniconsIconName} from '@react-native-vector-icons/ionicons/static';
import type {ReactElement} from 'react';
import {colors, sizes} from '../../../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Hidden from screen readers: the control or text beside an icon carries its meaning. */
export function Icon({name, size = sizes.icon, color = colors.text}: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
