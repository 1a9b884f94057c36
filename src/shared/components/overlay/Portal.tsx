import {useId, useLayoutEffect, type ReactNode} from 'react';
import {useRequiredContext} from '../../hooks/useRequiredContext';
import {SetOverlaysContext} from './OverlayHost';

interface PortalProps {
  children: ReactNode;
}

/**
 * Renders `children` in the nearest OverlayHost, with the contexts above that host. New props
 * arrive one commit late, so the state of a text input must live inside `children`.
 */
export function Portal({children}: PortalProps): null {
  const id = useId();
  const setOverlays = useRequiredContext(SetOverlaysContext, 'SetOverlaysContext');

  useLayoutEffect(() => {
    setOverlays(overlays => ({...overlays, [id]: children}));
  }, [children, id, setOverlays]);

  useLayoutEffect(
    () => () => setOverlays(({[id]: _removedOverlay, ...otherOverlays}) => otherOverlays),
    [id, setOverlays],
  );

  return null;
}
