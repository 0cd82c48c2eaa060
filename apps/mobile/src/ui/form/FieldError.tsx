import { useContext, useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { CircleAlertIcon } from '../icons';
import { ScrollIntoViewContext, SubmitCountContext } from '../layout/scroll-into-view';
import { Text } from '../Text';
import { SPACING } from '../theme';

/** When errors appear, and on each later submit, the first scrolls into view and is announced. */
export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  const viewRef = useRef<View>(null);
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const submitCount = useContext(SubmitCountContext);
  const isVisible = message !== undefined;

  const revealError = useEffectEvent(() => {
    if (isVisible && scrollIntoView(viewRef)) AccessibilityInfo.announceForAccessibility(message);
  });
  useEffect(() => revealError(), [isVisible, submitCount]);

  if (!isVisible) return null;
  return (
    <View ref={viewRef} accessible role="alert" style={styles.error}>
      <Icon icon={CircleAlertIcon} color="declinedText" size={16} />
      <Text variant="caption" color="declinedText" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  message: { flex: 1 },
});
