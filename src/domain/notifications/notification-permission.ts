/** `undetermined`: the system can still show its prompt. `denied`: only its settings can allow. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';
