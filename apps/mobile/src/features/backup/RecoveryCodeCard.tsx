import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useServices } from '../../services/services-context';
import { Card } from '../../ui/Card';
import { SplitLine } from '../../ui/layout/SplitLine';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { createStylesHook, RADIUS, SPACING } from '../../ui/theme';
import { useAction } from '../shared/use-action';

export function RecoveryCodeCard({ code }: { code: string }): ReactElement {
  const styles = useStyles();
  const { clipboard, haptics } = useServices();
  const [wasCopied, setWasCopied] = useState(false);
  const groups = code.split('-');
  const spokenCode = groups.map((group) => [...group].join(' ')).join(', ');

  const copyAction = useAction('The code wasn’t copied', async () => {
    await clipboard.copyText(code);
    haptics.notifySuccess();
    setWasCopied(true);
  });

  return (
    <Card>
      <SplitLine>
        <SectionLabel text="Your recovery code" isInsideCard />
        <TextButton label={wasCopied ? 'Copied' : 'Copy'} onPress={copyAction.run} />
      </SplitLine>
      <View accessible aria-label={`Recovery code: ${spokenCode}`} style={styles.code}>
        {groups.map((group, index) => (
          <Text key={index} align="center" style={styles.group}>
            {group}
          </Text>
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        Only this code opens your backups, and we don’t have it. Write it down or give it to your
        partner, so that it isn’t only on this phone.
      </Text>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  code: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceMuted,
  },
  group: {
    minWidth: '28%',
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 20,
    lineHeight: 28,
    letterSpacing: 2,
  },
}));
