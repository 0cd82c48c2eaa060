import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { SearchIcon, XIcon } from '../../ui/icons';
import { createStylesHook, RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors } from '../../ui/theme';
import { TEXT_STYLES } from '../../ui/typography';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
  onFocus: () => void;
}

export function SearchField({ query, onChange, onFocus }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      <Icon icon={SearchIcon} color="textSecondary" size={18} />
      <TextInput
        role="searchbox"
        aria-label="Search names"
        placeholder="Search names"
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.ornamentPrimary}
        value={query}
        onChangeText={onChange}
        onFocus={onFocus}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon={XIcon}
          variant="plain"
          accessibilityLabel="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    color: colors.text,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
