import {
  createContext,
  Fragment,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import {StyleSheet, View} from 'react-native';

type OverlaysById = Record<string, ReactNode>;

export const SetOverlaysContext = createContext<Dispatch<SetStateAction<OverlaysById>> | null>(
  null,
);

interface OverlayHostProps {
  children: ReactNode;
}

/**
 * Draws the dialogs and bottom sheets of its descendants above them. They are plain views, not
 * native modals: iOS drops a share sheet or picker that opens while a modal is closing, and a
 * native modal would stay above the PIN lock.
 */
export function OverlayHost({children}: OverlayHostProps): ReactElement {
  const [overlaysById, setOverlays] = useState<OverlaysById>({});
  const overlays = Object.entries(overlaysById);
  return (
    <SetOverlaysContext value={setOverlays}>
      <View style={styles.fill}>
        <View aria-hidden={overlays.length > 0} collapsable={false} style={styles.fill}>
          {children}
        </View>
        {overlays.map(([id, overlay]) => (
          <Fragment key={id}>{overlay}</Fragment>
        ))}
      </View>
    </SetOverlaysContext>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
