import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatGreetingNames } from '../../domain/greeting-names';
import type { Household } from '../../domain/household';
import { getMessageSegments, type MessageKind } from '../../domain/messages';
import { Text } from '../../ui/Text';
import { createStylesHook, RADIUS, SPACING } from '../../ui/theme';
import { useEvent } from '../session/session-context';

interface MessagePreviewProps {
  kind: MessageKind;
  template: string;
  exampleHousehold: Household | undefined;
}

/** A chat bubble in which the parts that differ between households are bold. */
export function MessagePreview({
  kind,
  template,
  exampleHousehold,
}: MessagePreviewProps): ReactElement {
  const styles = useStyles();
  const names = exampleHousehold ? formatGreetingNames(exampleHousehold.guests) : 'their names';
  const segments = getMessageSegments(template, kind, useEvent(), { names, link: 'their link' });
  return (
    <View style={styles.bubble}>
      <Text variant="callout">
        {segments.map(({ text, placeholder }, index) =>
          placeholder === '{names}' || placeholder === '{link}' ? (
            <Text key={index} variant="callout" style={styles.personalText}>
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bubble: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.tile,
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: colors.confirmedBackground,
  },
  personalText: { fontWeight: '600' },
}));
