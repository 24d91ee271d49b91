import { normalizeContact, type Contact } from '@plotside/contract';
import { getLocales } from 'expo-localization';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuthOptionsQuery } from '@/store/directory-api';
import { listAllowedCountries } from './countries';

type Channel = Contact['channel'];

interface ContactInputOptions {
  /** A normalized contact to start with. */
  initialContact?: string;
  /** Restricts the input to one channel. */
  requiredChannel?: Channel;
}

export type ContactInput = ReturnType<typeof useContactInput>;

export function getContactChannel(address: string): Channel {
  return address.includes('@') ? 'email' : 'sms';
}

/** The state of a `ContactField`, limited to the channels and countries that the server offers. */
export function useContactInput({
  initialContact = '',
  requiredChannel,
}: ContactInputOptions = {}) {
  const { t } = useTranslation('auth');
  const optionsQuery = useAuthOptionsQuery();
  const [error, setError] = useState<string>();
  const [values, setValues] = useState(() => {
    const phoneNumber = parsePhoneNumberFromString(initialContact, { extract: false });
    return {
      channel: getContactChannel(initialContact),
      country: phoneNumber?.country ?? getLocales()[0].regionCode,
      sms: phoneNumber?.formatNational() ?? '',
      email: phoneNumber ? '' : initialContact,
    };
  });

  const channels = requiredChannel ? [requiredChannel] : (optionsQuery.data?.channels ?? []);
  const channel = channels.includes(values.channel) ? values.channel : (channels[0] ?? 'sms');
  const countries = listAllowedCountries(optionsQuery.data?.smsCountries ?? []);
  const country = countries.find((code) => code === values.country || countries.length === 1);

  return {
    optionsQuery,
    isReady: optionsQuery.data !== undefined,
    channels,
    channel,
    countries,
    country,
    text: values[channel],
    error,
    setError,
    updateValues: (changes: Partial<typeof values>) => {
      setError(undefined);
      setValues((current) => ({ ...current, ...changes }));
    },
    /** Returns the normalized contact, or shows the field's error and returns `null`. */
    validateContact: (): string | null => {
      const contact = normalizeContact(values[channel], country);
      setError(contact ? undefined : t(`contact.invalid.${channel}`));
      return contact?.address ?? null;
    },
  };
}
