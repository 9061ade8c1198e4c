import {useCallback, useImperativeHandle, useRef, type Ref} from 'react';
import {ScrollView, type ScrollViewProps, type View} from 'react-native';

import {sizes} from '../styles/theme';
import {RevealContext} from './RevealContext';

/** Scrolls the content of a screen or a sheet, and can bring a field into view. */
export function FormScroll({
  ref,
  ...props
}: ScrollViewProps & {ref?: Ref<ScrollView>}) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null!);
  useImperativeHandle(ref, () => scroller.current!);

  const reveal = useCallback(
    (input: View) =>
      input.measureLayout(content.current, (_, top) =>
        // The field's label stands above its input.
        scroller.current?.scrollTo({y: Math.max(0, top - sizes.target)}),
      ),
    [],
  );

  return (
    <RevealContext value={reveal}>
      <ScrollView
        ref={scroller}
        innerViewRef={content}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        {...props}
      />
    </RevealContext>
  );
}
