import { useContext, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { ScrollIntoViewContext } from '../layout/scroll-into-view';
import { SPACING, useColors } from '../theme';
import { TEXT_STYLES } from '../typography';
import { useInputStyles } from './input-styles';

export interface InputProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  isMuted?: boolean;
  /** Stands inside the box, after the text. */
  accessory?: ReactNode;
}

export function Input({ isInvalid, isMuted, accessory, ...props }: InputProps): ReactElement {
  const colors = useColors();
  const inputStyles = useInputStyles();
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const boxRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(): void {
    setIsFocused(true);
    scrollIntoView(boxRef);
  }

  return (
    <View
      ref={boxRef}
      // A multiline input grows while the user types.
      onLayout={() => isFocused && scrollIntoView(boxRef)}
      style={[inputStyles.box, isFocused && inputStyles.focused, isInvalid && inputStyles.invalid]}
    >
      <TextInput
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        selectionColor={colors.ornamentPrimary}
        onFocus={handleFocus}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          { color: isMuted ? colors.textSecondary : colors.text },
        ]}
        {...props}
      />
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    fontSize: TEXT_STYLES.body.fontSize,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, maxHeight: 200, textAlignVertical: 'top' },
});
