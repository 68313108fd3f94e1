import { useState, type ReactNode } from 'react';
import { useToolHeader } from '../../host/useToolHeader';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import type { SignInPurpose } from './useUpgradeFlow';

const PURPOSE_TEXTS: Record<SignInPurpose, { title: string; message: string; action: string }> = {
  purchase: {
    title: 'Upgrade to Pro',
    message: 'Pro is kept with your address, so you can get it back on a new phone. No password.',
    action: 'Continue to payment',
  },
  restore: {
    title: 'Restore purchase',
    message: 'Enter the address you bought Pro with, and we’ll send you a code.',
    action: 'Restore',
  },
};

interface SignInFormProps {
  purpose: SignInPurpose;
  onSignedIn: () => void;
  /** Replaces the back navigation of the first step. */
  onCancel?: () => void;
}

export function SignInForm({ purpose, onSignedIn, onCancel }: SignInFormProps): ReactNode {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const { title, message, action } = PURPOSE_TEXTS[purpose];
  useToolHeader({ title, onBack: isCodeSent ? () => setIsCodeSent(false) : onCancel });

  if (isCodeSent) return <CodeStep email={email} submitLabel={action} onSignedIn={onSignedIn} />;
  return (
    <EmailStep
      initialEmail={email}
      message={message}
      onCodeSent={(normalizedEmail) => {
        setEmail(normalizedEmail);
        setIsCodeSent(true);
      }}
    />
  );
}
