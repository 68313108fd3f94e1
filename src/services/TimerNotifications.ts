// SCAFFOLD
export type TimerNotifications = object;
