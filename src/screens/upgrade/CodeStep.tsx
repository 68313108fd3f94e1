import mailCheckIcon from '@iconify-icons/lucide/mail-check';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { signIn } from '../../features/entitlement/account';
import { describeBackendError } from '../../features/entitlement/backendErrors';
import { useToolHost } from '../../host/ToolHost';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  signInCodeSchema,
} from '../../services/backendContract';
import { useRuntime } from '../../services/runtime';
import { Button } from '../../ui/Button';
import { FONT_FAMILIES } from '../../ui/fonts';
import { TextField } from '../../ui/TextField';
import { SignInStep } from './SignInStep';

interface CodeStepProps {
  email: string;
  submitLabel: string;
  onSignedIn: () => void;
}

export function CodeStep({ email, submitLabel, onSignedIn }: CodeStepProps): ReactNode {
  const runtime = useRuntime();
  const { showToast } = useToolHost();
  const [codeText, setCodeText] = useState('');
  const verification = useMutation({
    mutationFn: (text: string) => signIn(runtime, email, signInCodeSchema.validateSync(text)),
  });
  const codeRequest = useMutation({
    mutationFn: () => runtime.services.accountApi.requestSignInCode(email),
    onSuccess() {
      setCodeText('');
      verification.reset();
      showToast({ message: 'A new code is on its way.' });
    },
    onError: (error) => showToast({ message: describeBackendError(error) }),
  });

  function submitCode(text: string): void {
    if (!verification.isPending) verification.mutate(text, { onSuccess: onSignedIn });
  }

  function handleChangeText(text: string): void {
    setCodeText(text);
    if (signInCodeSchema.isValidSync(text)) submitCode(text);
    else if (verification.isError) verification.reset();
  }

  return (
    <SignInStep
      icon={mailCheckIcon}
      stepNumber={2}
      title="Check your inbox"
      message={`We sent a code to ${email}.\nIt works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
    >
      <TextField
        label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        isLabelVisible
        value={codeText}
        error={verification.isError ? describeBackendError(verification.error) : null}
        inputMode="numeric"
        autoComplete="one-time-code"
        submitBehavior="submit"
        onChangeText={handleChangeText}
        onSubmitEditing={() => submitCode(codeText)}
        style={styles.code}
      />
      <Button
        label={submitLabel}
        isBusy={verification.isPending}
        onPress={() => submitCode(codeText)}
      />
      <Button
        variant="text"
        label="Send a new code"
        isBusy={codeRequest.isPending}
        onPress={() => codeRequest.mutate()}
      />
    </SignInStep>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 60,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 28,
    letterSpacing: 8,
    textAlign: 'center',
  },
});
