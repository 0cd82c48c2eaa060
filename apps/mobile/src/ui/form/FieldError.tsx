import { useContext, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { CircleAlertIcon } from '../icons';
import { ScrollIntoViewContext } from '../layout/scroll-into-view';
import { Text } from '../Text';
import { SPACING } from '../theme';
import { useAnnouncement } from '../use-announcement';

/** Scrolls into view and is announced when it appears. */
export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  const viewRef = useRef<View>(null);
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const isVisible = message !== undefined;

  useAnnouncement(message);
  useEffect(() => {
    if (isVisible) scrollIntoView(viewRef);
  }, [isVisible, scrollIntoView]);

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
