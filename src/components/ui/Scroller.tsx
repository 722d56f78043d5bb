import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
/** A ScrollView in which a tap reaches its control. By default it would blur the scanner input. */
export function Scroller(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return <ScrollView keyboardShouldPersistTaps="always" alwaysBounceVertical={false} {...props} />;
}
