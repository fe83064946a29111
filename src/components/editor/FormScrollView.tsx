import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useMemo,
  useRef,
  useState,
} from 'react';
import {
  type HostInstance,
  ScrollView,
  type ScrollViewInstance,
  StyleSheet,
  View,
} from 'react-native';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { sizes, spacing } from '../../theme/metrics';
import { getRevealOffset, getTopAlignedOffset, type VerticalRange } from './scrollOffset';

const SCROLL_EVENT_INTERVAL_MS = 16;

type FormScroll = {
  /** Shrinks when the keyboard opens. It is `undefined` before the first layout. */
  viewportHeight: number | undefined;
  scrollFieldToTop: (field: HostInstance | null) => void;
  /** Scrolls as little as is needed to show `field`. */
  revealField: (field: HostInstance | null) => void;
};

const FormScrollContext = createContext<FormScroll | undefined>(undefined);

export function useFormScroll(): FormScroll {
  const formScroll = use(FormScrollContext);
  if (!formScroll) throw new Error('useFormScroll requires a FormScrollView ancestor.');
  return formScroll;
}

/**
 * Lets fields scroll themselves into view. The native scroll views do not suffice: when the keyboard
 * shrinks the viewport, iOS keeps its offset, and Android reveals the input but not its error.
 */
export function FormScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<HostInstance>(null);
  const offsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState<number>();
  const isMotionReduced = useReduceMotion();

  const formScroll = useMemo((): FormScroll => {
    function scrollToField(
      field: HostInstance | null,
      getOffset: (range: VerticalRange) => number,
    ): void {
      if (!contentRef.current) return;
      field?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        scrollViewRef.current?.scrollTo({
          y: getOffset({ top, height }),
          animated: !isMotionReduced,
        });
      });
    }
    return {
      viewportHeight,
      scrollFieldToTop: (field) => scrollToField(field, getTopAlignedOffset),
      revealField: (field) =>
        scrollToField(field, (range) =>
          getRevealOffset(range, { top: offsetRef.current, height: viewportHeight ?? Infinity }),
        ),
    };
  }, [viewportHeight, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={({ nativeEvent }) => {
        offsetRef.current = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FormScrollContext value={formScroll}>{children}</FormScrollContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingHorizontal: sizes.screenPadding, paddingBottom: spacing.xl },
});
