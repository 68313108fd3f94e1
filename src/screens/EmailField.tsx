import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '../ui/TextField';

export function EmailField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      isLabelVisible
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
