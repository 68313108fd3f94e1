import mailIcon from '@iconify-icons/lucide/mail';
import messageSquareIcon from '@iconify-icons/lucide/message-square';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useServices } from '../../services/runtime';
import { Card, Divider } from '../../ui/layout';
import { NavigationRow } from '../NavigationRow';

function openFeedbackForm(): void {
  router.push('/feedback');
}

/** The feedback rows of Settings. */
export function FeedbackSettings(): ReactNode {
  const { mailComposer, supportEmail, device } = useServices();

  function composeMail(): void {
    const body = `\n\nRuneside ${device.appVersion}, ${device.systemDescription}`;
    mailComposer
      .composeMail({ recipient: supportEmail, subject: 'Runeside feedback', body })
      .catch(openFeedbackForm);
  }

  return (
    <Card isPadded={false}>
      <NavigationRow
        icon={mailIcon}
        title="Send feedback"
        subtitle="Opens your mail app"
        onPress={composeMail}
      />
      <Divider />
      <NavigationRow
        icon={messageSquareIcon}
        title="Feedback form"
        subtitle="Suggest something or report a bug, right here"
        onPress={openFeedbackForm}
      />
    </Card>
  );
}
