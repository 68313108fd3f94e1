import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPlayerNameError } from '../../game/playerName';
import { useHasStackedLayout } from '../../ui/adaptiveLayout';
import { Row } from '../../ui/layout';
import { SearchField } from '../../ui/SearchField';
import type { TextInputHandle } from '../../ui/TextField';

/** Longer than any name, so that a long paste gets the length message instead of a wrong player. */
export const MAX_NAME_INPUT_LENGTH = 60;

interface PlayerNameFieldProps {
  label?: string;
  name: string;
  /** The field gives up the keyboard when this becomes false. */
  isSearching: boolean;
  /** Also called on focus, with the unchanged name. */
  onChangeName: (name: string) => void;
  /** Called only with a valid name. */
  onSubmit: () => void;
  /** A control beside the field. */
  children?: ReactNode;
}

export function PlayerNameField({
  label = 'Player name',
  name,
  isSearching,
  onChangeName,
  onSubmit,
  children,
}: PlayerNameFieldProps): ReactNode {
  const inputRef = useRef<TextInputHandle>(null);
  const [isEmptyNameSubmitted, setIsEmptyNameSubmitted] = useState(false);
  const isStacked = useHasStackedLayout();
  const error = getPlayerNameError(name);
  const isEmpty = name.trim() === '';

  useEffect(() => {
    if (!isSearching) inputRef.current?.blur();
  }, [isSearching]);

  function submitName(): void {
    setIsEmptyNameSubmitted(isEmpty);
    if (error === null) onSubmit();
  }

  return (
    <Row style={styles.row}>
      <View style={isStacked ? styles.stackedField : styles.field}>
        <SearchField
          ref={inputRef}
          label={label}
          value={name}
          error={isEmpty && !isEmptyNameSubmitted ? null : error}
          maxLength={MAX_NAME_INPUT_LENGTH}
          selectTextOnFocus
          onFocus={() => onChangeName(name)}
          onChangeText={onChangeName}
          onSubmitEditing={submitName}
        />
      </View>
      {children ? <View style={!isStacked && styles.control}>{children}</View> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', flexWrap: 'wrap' },
  field: { flex: 1 },
  stackedField: { width: '100%' },
  control: { maxWidth: '42%' },
});
