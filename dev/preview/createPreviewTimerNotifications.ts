import {
  createFakeTimerNotifications,
  type FakeTimerNotifications,
} from '../fakes/createFakeTimerNotifications';

/** Delivers each notification on time, and shows it below the phone with its actions. */
export function createPreviewTimerNotifications(): FakeTimerNotifications {
  const shade = document.body.appendChild(document.createElement('div'));
  shade.id = 'timer-notifications';
  let deliveryTimer: ReturnType<typeof setTimeout> | undefined;

  const notifications = createFakeTimerNotifications(() => {
    renderShade();
    scheduleNextDelivery();
  });

  function renderShade(): void {
    const rows = [...notifications.delivered.values()].map(({ id, title, body }) => {
      const restartButton = document.createElement('button');
      restartButton.textContent = 'Restart';
      restartButton.addEventListener('click', () => void notifications.pressRestart(id));
      const openButton = document.createElement('button');
      openButton.textContent = 'Open';
      openButton.addEventListener('click', () => notifications.pressBody(id));
      const row = document.createElement('aside');
      row.append(`${title}: ${body}`, openButton, restartButton);
      return row;
    });
    shade.replaceChildren(...rows);
  }

  function scheduleNextDelivery(): void {
    clearTimeout(deliveryTimer);
    const times = [...notifications.scheduled.values()].map(({ deliverAtMs }) => deliverAtMs);
    if (times.length === 0) return;
    deliveryTimer = setTimeout(
      () => notifications.deliverDueNotifications(),
      Math.min(...times) - Date.now(),
    );
  }

  return notifications;
}
