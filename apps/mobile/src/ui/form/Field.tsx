import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SplitLine } from '../layout/SplitLine';
import { Text } from '../Text';
import { SPACING } from '../theme';
import { FieldError } from './FieldError';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  /** Stands at the end of the label's line. */
  labelAccessory?: ReactNode;
  hint?: string;
  error?: string;
}

/** A visible label, a hint and an error message around a control. */
export function Field({
  label,
  isOptional = false,
  labelAccessory,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <View style={styles.field}>
      <SplitLine>
        <Text variant="label">
          {label}
          {isOptional && (
            <Text variant="caption" color="textSecondary" style={styles.optional}>
              {' (optional)'}
            </Text>
          )}
        </Text>
        {labelAccessory}
      </SplitLine>
      {children}
      <FieldError message={error} />
      {hint !== undefined && error === undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  optional: { fontWeight: '400' },
});
