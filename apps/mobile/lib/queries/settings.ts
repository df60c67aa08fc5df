import { type Profile, accountRoutes, type onboardingInput } from '@rare/core/contract/account';
import type { Language } from '@rare/core/contract/fields';
import {
  mailRoutes,
  settingsRoutes,
  type Consent,
  type Device,
} from '@rare/core/contract/settings';
import type {
  deletionInput,
  emailChange,
  passwordChange,
  profileChange,
} from '@rare/core/contract/settings';
import type { UseQueryResult } from '@tanstack/react-query';
import type * as z from 'zod';
import { setProfile } from '../account/profile';
import { currentMember } from '../account/session';
import { removeFromDevice } from '../account/sign-out';
import { call } from '../api/call';
import { shareFile } from '../files/share-file';
import { setPreferences } from '../preferences';
import { useApiList, useApiQuery, type ListResult } from './api-query';

export async function onboard(body: z.input<typeof onboardingInput>): Promise<void> {
  setProfile(await call(accountRoutes.onboard, { body }));
}

export async function claimEditor(token: string): Promise<void> {
  setProfile(await call(accountRoutes.claimEditor, { body: { token } }));
}

export async function refetchProfile(): Promise<Profile> {
  const profile = await call(accountRoutes.me);
  setProfile(profile);
  return profile;
}

export async function changeProfile(body: z.input<typeof profileChange>): Promise<void> {
  setProfile(await call(settingsRoutes.changeProfile, { body }));
}

/** The server's copy chooses the language of mail only, so a failure to send it is let go. */
export function changeLanguage(language: Language): void {
  setPreferences({ language });
  if (!currentMember()) return;
  call(settingsRoutes.changeProfile, { body: { locale: language } }).then(
    setProfile,
    () => undefined,
  );
}

export async function changeEmail(body: z.input<typeof emailChange>): Promise<void> {
  setProfile(await call(settingsRoutes.changeEmail, { body }));
}

export async function changePassword(body: z.input<typeof passwordChange>): Promise<void> {
  await call(settingsRoutes.changePassword, { body });
}

export async function renewRecoveryCode(currentPassword: string): Promise<string> {
  return (await call(settingsRoutes.renewRecoveryCode, { body: { currentPassword } })).recoveryCode;
}

export function useMailStatus(): UseQueryResult<{ available: boolean; confirmed: boolean }> {
  return useApiQuery(mailRoutes.status, {}, { persist: false });
}

export async function sendConfirmation(): Promise<void> {
  await call(mailRoutes.sendConfirmation);
}

export async function confirmEmail(token: string): Promise<void> {
  await call(mailRoutes.confirm, { body: { token } });
}

export async function sendResetMail(email: string): Promise<void> {
  await call(mailRoutes.sendReset, { body: { email } });
}

export function useDevices(): ListResult<Device> {
  return useApiList(settingsRoutes.devices, { query: {} });
}

export async function signOutDevice(id: string): Promise<void> {
  await call(settingsRoutes.signOutDevice, { params: { id } });
}

export function useConsents(): ListResult<Consent> {
  return useApiList(settingsRoutes.consents, { query: { limit: 100 } });
}

export async function exportAccount(): Promise<void> {
  const reply = await call(settingsRoutes.exportAccount);
  // With its images it can be larger than a phone's memory.
  await shareFile('account.json', 'application/json', reply.body ?? (await reply.text()));
}

export async function deleteAccount(
  accountId: string,
  body: z.input<typeof deletionInput>,
): Promise<void> {
  await call(settingsRoutes.deleteAccount, { body });
  await removeFromDevice(accountId);
}
