import type {ReactElement} from 'react';
import {Icon} from '../../../shared/components/ui/Icon';
import {sizes, tones} from '../../../theme';

export function SeenBeforeIcon(): ReactElement {
  return <Icon name="time" size={sizes.smallIcon} color={tones.info.text} />;
}
