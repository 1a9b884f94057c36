import {
  createContext,
  useCallback,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {spacing} from '../../../theme';

/** Leaves room for the error or the suggestions under a field. */
const REVEAL_MARGIN = 56;

type FieldRef = RefObject<View | null>;

export const RevealFieldContext = createContext<(fieldRef: FieldRef) => void>(() => undefined);

interface FormScrollViewProps {
  children: ReactNode;
  /** Replaces the standard padding and gap. */
  contentStyle?: StyleProp<ViewStyle>;
}

/** Scrolls a field into view when it gains focus, blocks a save, or the keyboard opens over it. */
export function FormScrollView({
  children,
  contentStyle = styles.content,
}: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const lastFieldRef = useRef<FieldRef>(null);
  const viewportRef = useRef({top: 0, height: 0});

  const revealField = useCallback((fieldRef: FieldRef) => {
    lastFieldRef.current = fieldRef;
    if (!contentRef.current) {
      return;
    }
    fieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + REVEAL_MARGIN - viewport.height;
      const maxOffset = top - spacing.lg;
      const offset = Math.min(Math.max(viewport.top, minOffset), maxOffset);
      scrollViewRef.current?.scrollTo({y: Math.max(0, offset)});
    });
  }, []);

  function handleLayout(event: LayoutChangeEvent): void {
    const {height} = event.nativeEvent.layout;
    const hasShrunk = height < viewportRef.current.height;
    viewportRef.current.height = height;
    if (hasShrunk && lastFieldRef.current) {
      revealField(lastFieldRef.current);
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onLayout={handleLayout}
      onScroll={event => {
        viewportRef.current.top = event.nativeEvent.contentOffset.y;
      }}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.lg},
});
