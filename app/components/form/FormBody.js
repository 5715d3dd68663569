import { createContext, use, useEffect, useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useReducedMotion } from 'react-native-reanimated';
import { space } from '../../constants/theme';
import { Body } from '../Screen';

const InvalidViewsContext = createContext(null);

const measureTop = (view, ancestor) => new Promise((resolve) => view.measureLayout(ancestor, (_x, y) => resolve(y)));

/** Returns a ref for a field's View, which the enclosing FormBody can scroll to while `isInvalid`. */
export function useInvalidFieldRef(isInvalid) {
  const invalidViews = use(InvalidViewsContext);
  const viewRef = useRef(null);

  useEffect(() => {
    if (!isInvalid || !invalidViews) return undefined;
    const view = viewRef.current;
    invalidViews.add(view);
    return () => void invalidViews.delete(view);
  }, [isInvalid, invalidViews]);

  return viewRef;
}

/** A Body that scrolls to the topmost invalid field after each submission of `form`. */
export function FormBody({ form, children }) {
  const { submitCount } = useFormState({ control: form.control });
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const [invalidViews] = useState(() => new Set());

  useEffect(() => {
    async function scrollToFirstError() {
      const contentView = scrollViewRef.current.getInnerViewRef();
      const offsets = await Promise.all([...invalidViews].map((view) => measureTop(view, contentView)));
      const y = Math.max(0, Math.min(...offsets) - space.xxl);
      scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
    }
    if (invalidViews.size > 0) scrollToFirstError();
  }, [submitCount, invalidViews, isMotionReduced]);

  return (
    <InvalidViewsContext value={invalidViews}>
      <Body ref={scrollViewRef}>{children}</Body>
    </InvalidViewsContext>
  );
}
