import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { SPACING } from '../theme';
import { ScrollIntoViewContext, SubmitCountContext, useScrollController } from './scroll-into-view';

interface ScrollBodyProps extends Pick<ScrollViewProps, 'children' | 'refreshControl'> {
  /** A form has more space between its children. */
  isForm?: boolean;
  /** How often the form has been submitted. */
  submitCount?: number;
}

export function ScrollBody({
  isForm,
  submitCount = 0,
  refreshControl,
  children,
}: ScrollBodyProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const { scrollIntoView, scrollViewProps } = useScrollController(scrollViewRef, contentRef);
  return (
    <ScrollView
      ref={scrollViewRef}
      {...scrollViewProps}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, isForm && styles.form]}>
        <ScrollIntoViewContext value={scrollIntoView}>
          <SubmitCountContext value={submitCount}>{children}</SubmitCountContext>
        </ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.screen, paddingTop: SPACING.md },
  form: { gap: SPACING.screen },
});
