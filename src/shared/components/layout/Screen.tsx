import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ToastStack} from '../overlay/ToastStack';
import {ScreenFrame, type ScreenFrameProps} from './ScreenFrame';

/** The root of each route. The focused one shows the toasts, above its footer. */
export function Screen({children, ...frameProps}: ScreenFrameProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ScreenFrame {...frameProps}>
      {children}
      {isFocused && <ToastStack />}
    </ScreenFrame>
  );
}
