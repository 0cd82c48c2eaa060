import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { XIcon } from './icons';
import { Row } from './Row';
import { createStylesHook, RADIUS, SPACING } from './theme';

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** Open while it is mounted. */
export function BottomSheet({ title, onClose, children }: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" onRequestClose={onClose}>
      <View style={[styles.backdrop, { paddingTop: insets.top }]}>
        <Pressable accessible={false} onPress={onClose} style={styles.dismissArea} />
        <View style={styles.sheet} onAccessibilityEscape={onClose}>
          <ScrollView
            bounces={false}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
          >
            <Row
              title={title}
              titleVariant="heading"
              accessory={<IconButton icon={XIcon} accessibilityLabel="Cancel" onPress={onClose} />}
            />
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.45)' },
  dismissArea: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.screen },
}));
