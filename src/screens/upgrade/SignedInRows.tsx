import logOutIcon from '@iconify-icons/lucide/log-out';
import trashIcon from '@iconify-icons/lucide/trash-2';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { deleteAccount, signOut } from '../../features/entitlement/account';
import { describeBackendError } from '../../features/entitlement/backendErrors';
import { useToolHost } from '../../host/ToolHost';
import { useRuntime } from '../../services/runtime';
import { Icon } from '../../ui/Icon';
import { Divider } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';

const LOCAL_DATA_NOTE = 'Your notes, timers and settings stay on this phone.';

export function SignedInRows({ email, isPro }: { email: string; isPro: boolean }): ReactNode {
  const runtime = useRuntime();
  const { requestConfirmation, showToast } = useToolHost();
  const deletion = useMutation({
    mutationFn: () => deleteAccount(runtime),
    onSuccess: () => showToast({ message: 'Your account was deleted.' }),
    onError: (error) => showToast({ message: `Not deleted. ${describeBackendError(error)}` }),
  });

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: isPro
        ? `Pro turns off on this phone until you restore it with ${email}. ${LOCAL_DATA_NOTE}`
        : LOCAL_DATA_NOTE,
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await signOut(runtime);
  }

  async function confirmDeletion(): Promise<void> {
    const consequence = isPro
      ? 'You lose Pro without a refund, and can’t restore it.'
      : 'This can’t be undone.';
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message: `${email} is erased from our server. ${consequence} ${LOCAL_DATA_NOTE}`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <>
      <Divider />
      <ListRow
        leading={<Icon icon={logOutIcon} />}
        title="Sign out"
        subtitle={`Signed in as ${email}`}
        onPress={() => void confirmSignOut()}
      />
      <Divider />
      <ListRow
        leading={<Icon icon={trashIcon} color="negative" />}
        title="Delete account"
        subtitle={deletion.isPending ? 'Deleting…' : 'Erases your address from our server'}
        disabled={deletion.isPending}
        onPress={() => void confirmDeletion()}
      />
    </>
  );
}
