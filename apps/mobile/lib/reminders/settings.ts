import { accountValue } from '../storage/account-value';

/** They belong to the device: a parent's phone can ring while the family tablet stays quiet. */
export const reminderSettings = accountValue('reminder-settings', {
  doses: true,
  visits: true,
  renewals: true,
  followUps: true,
  /** Whether medicines, hospitals and diseases are named where a passer-by could read them. */
  showNames: false,
});
export type ReminderSettings = ReturnType<typeof reminderSettings.get>;
