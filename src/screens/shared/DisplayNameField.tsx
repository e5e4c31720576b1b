import type { ReactElement } from 'react';

import { TextField } from '../../components/TextField';
import type { TextInputBaseProps } from '../../components/TextInputBase';
import type { DisplayNameForm } from './useDisplayNameForm';

interface DisplayNameFieldProps extends Pick<
  TextInputBaseProps,
  'autoFocus' | 'onSubmitEditing' | 'ref'
> {
  form: DisplayNameForm;
}

export function DisplayNameField({ form, ...inputProps }: DisplayNameFieldProps): ReactElement {
  return (
    <TextField
      label="Your name"
      placeholder="First name or nickname"
      value={form.text}
      error={form.error}
      onChangeText={form.changeText}
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      enterKeyHint="done"
      submitBehavior="submit"
      {...inputProps}
    />
  );
}
