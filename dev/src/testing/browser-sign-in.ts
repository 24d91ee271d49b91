import type { Page } from '@playwright/test';
import type { Language } from '@plotside/contract';
import en from '@/i18n/en/auth.json' with { type: 'json' };
import es from '@/i18n/es/auth.json' with { type: 'json' };
import languageNames from '@/i18n/language-names.json' with { type: 'json' };
import pt from '@/i18n/pt/auth.json' with { type: 'json' };
import type { RecordingOtpSender } from '../stand-ins/otp-sender';

const authTexts = { en, es, pt };

/** The first screen waits for the bundle, which Metro may still have to build. */
const STARTUP_TIMEOUT_MS = 90_000;

export async function chooseLanguage(page: Page, language: Language = 'en'): Promise<void> {
  await page
    .getByRole('button', { name: languageNames[language] })
    .click({ timeout: STARTUP_TIMEOUT_MS });
}

/** Types the latest code that was sent to `contact`, and waits for the first signed-in screen. */
export async function enterLatestCode(
  page: Page,
  otpSender: RecordingOtpSender,
  contact: string,
  language: Language = 'en',
): Promise<void> {
  const codeField = page.getByRole('textbox', { name: authTexts[language].verify.code });
  await codeField.waitFor();
  const code = otpSender.getLatestCode(contact);
  if (!code) throw new Error(`No code was sent to contact ${contact}`);
  await codeField.fill(code);
  await codeField.waitFor({ state: 'detached' });
}

/** Signs in from the sign-in screen. `contact` is an E.164 number or a lower-case address. */
export async function submitSignIn(
  page: Page,
  otpSender: RecordingOtpSender,
  contact: string,
  language: Language = 'en',
): Promise<void> {
  const texts = authTexts[language];
  const channel = contact.includes('@') ? 'email' : 'sms';
  await page.getByRole('radio', { name: texts.contact.channel[channel] }).click();
  await page.getByRole('textbox', { name: texts.contact.label[channel] }).fill(contact);
  await page.getByRole('button', { name: texts.signIn.sendCode }).click();
  await enterLatestCode(page, otpSender, contact, language);
}

/** Signs in from the first screen of a new installation. */
export async function signIn(
  page: Page,
  otpSender: RecordingOtpSender,
  contact: string,
  language: Language,
): Promise<void> {
  await chooseLanguage(page, language);
  await submitSignIn(page, otpSender, contact, language);
}
