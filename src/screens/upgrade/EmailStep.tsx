import mailIcon from '@iconify-icons/lucide/mail';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { describeBackendError } from '../../features/entitlement/backendErrors';
import { emailSchema } from '../../services/backendContract';
import { useServices } from '../../services/runtime';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { EmailField } from '../EmailField';
import { SignInStep } from './SignInStep';

interface EmailStepProps {
  initialEmail: string;
  message: string;
  onCodeSent: (normalizedEmail: string) => void;
}

export function EmailStep({ initialEmail, message, onCodeSent }: EmailStepProps): ReactNode {
  const { accountApi } = useServices();
  const [emailText, setEmailText] = useState(initialEmail);
  const codeRequest = useMutation({
    async mutationFn() {
      const email = emailSchema.validateSync(emailText);
      await accountApi.requestSignInCode(email);
      return email;
    },
  });

  function submitEmail(): void {
    if (!codeRequest.isPending) codeRequest.mutate(undefined, { onSuccess: onCodeSent });
  }

  return (
    <SignInStep icon={mailIcon} stepNumber={1} title="Your e-mail address" message={message}>
      <EmailField
        label="E-mail address"
        value={emailText}
        error={codeRequest.isError ? describeBackendError(codeRequest.error) : null}
        returnKeyType="send"
        submitBehavior="submit"
        onSubmitEditing={submitEmail}
        onChangeText={(text) => {
          setEmailText(text);
          if (codeRequest.isError) codeRequest.reset();
        }}
      />
      <Button label="Send code" isBusy={codeRequest.isPending} onPress={submitEmail} />
      <Text variant="small" color="textMuted" align="center">
        Runeside never asks for your game login.
      </Text>
    </SignInStep>
  );
}
