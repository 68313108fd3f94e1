import searchIcon from '@iconify-icons/lucide/search';
import xIcon from '@iconify-icons/lucide/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** `label` is also the placeholder. `trailing` shows while the field is empty. */
export function SearchField({ trailing, ...props }: SearchFieldProps): ReactNode {
  const clearButton = (
    <IconButton
      icon={xIcon}
      label="Clear"
      onPress={() => props.onChangeText('')}
      style={styles.clearButton}
    />
  );
  return (
    <TextField
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      isRounded
      leading={<Icon icon={searchIcon} size={18} />}
      {...props}
      trailing={props.value === '' ? trailing : clearButton}
    />
  );
}

// The negative margin offsets the frame's border, so that the field keeps its height.
const styles = StyleSheet.create({ clearButton: { marginVertical: -1 } });
