import {
  createContext,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type RefObject,
} from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { space } from '@/theme/tokens';

type BringToTop = (target: View) => void;

const ScrollerContext = createContext<BringToTop | null>(null);

/** A screen's scrolling column, which its content can ask to move. */
export function Scroller(props: ScrollViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const isMoving = useRef(false);

  // Of the views that ask at once, the first wins.
  const bringToTop = useCallback<BringToTop>(target => {
    // React Native's types leave this public method out.
    const content = (
      scroller.current as { getInnerViewRef?(): View } | null
    )?.getInnerViewRef?.();
    if (!content || isMoving.current) return;
    isMoving.current = true;
    void Promise.resolve().then(() => (isMoving.current = false));
    target.measureLayout(content, (_x, y) =>
      scroller.current?.scrollTo({ y: y - space.sm })
    );
  }, []);

  return (
    <ScrollerContext value={bringToTop}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        {...props}
      />
    </ScrollerContext>
  );
}

/** Scrolls the view that gets the ref as near the top as it goes, when `isWanted` turns on. */
export function useBringToTop(isWanted: boolean): RefObject<View | null> {
  const bringToTop = use(ScrollerContext);
  const target = useRef<View>(null);
  useEffect(() => {
    if (isWanted && target.current) bringToTop?.(target.current);
  }, [bringToTop, isWanted]);
  return target;
}

/** How many times the form around has been submitted. */
export const SubmitCount = createContext(0);

/** Brings a field into view when a submission leaves it at fault, and not while typing. */
export function useShowFault(hasError: boolean): RefObject<View | null> {
  const bringToTop = use(ScrollerContext);
  const submitCount = use(SubmitCount);
  const target = useRef<View>(null);
  const show = useEffectEvent(() => {
    if (hasError && target.current) bringToTop?.(target.current);
  });
  useEffect(() => show(), [submitCount]);
  return target;
}
