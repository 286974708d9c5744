import {
  createContext,
  use,
  useEffect,
  useRef,
  type ReactElement,
  type RefObject,
} from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { space } from '@/theme/tokens';

const ScrollerContext = createContext<RefObject<ScrollView | null> | null>(
  null
);

/** A screen's scrolling column, which its content can ask to move. */
export function Scroller(props: ScrollViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  return (
    <ScrollerContext value={scroller}>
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
  const context = use(ScrollerContext);
  const target = useRef<View>(null);
  useEffect(() => {
    const scroller = context?.current;
    // React Native's types leave this public method out.
    const content = (
      scroller as { getInnerViewRef?(): View } | null
    )?.getInnerViewRef?.();
    if (isWanted && content)
      target.current?.measureLayout(content, (_x, y) =>
        scroller?.scrollTo({ y: y - space.sm })
      );
  }, [context, isWanted]);
  return target;
}
