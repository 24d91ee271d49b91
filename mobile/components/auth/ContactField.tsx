import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { TextField } from '@/components/ui/TextField';
import { CountryField } from './CountryField';
import type { ContactInput } from './useContactInput';

interface ContactFieldProps {
  input: ContactInput;
  /** Lets the system suggest the device owner's number or address. */
  isOwnContact?: boolean;
  hint?: string;
  onSubmit?: () => unknown;
}

/** Takes a phone number with its country, or an e-mail address. */
export function ContactField({ input, isOwnContact, hint, onSubmit }: ContactFieldProps) {
  const { t } = useTranslation('auth');
  const { channel, channels, updateValues } = input;
  if (!input.isReady) return <QueryStatus query={input.optionsQuery} />;
  const inputMode = channel === 'sms' ? 'tel' : 'email';
  return (
    <>
      {channels.length > 1 && (
        <FieldFrame label={t('contact.channelGroup')}>
          <ChipGroup
            label={t('contact.channelGroup')}
            options={channels.map((value) => ({ value, label: t(`contact.channel.${value}`) }))}
            value={channel}
            onChange={(value) => updateValues({ channel: value })}
          />
        </FieldFrame>
      )}
      {channel === 'sms' && (
        <CountryField
          countries={input.countries}
          value={input.country}
          onChange={(country) => updateValues({ country })}
        />
      )}
      <TextField
        key={channel}
        label={t(`contact.label.${channel}`)}
        hint={hint}
        error={input.error}
        value={input.text}
        inputMode={inputMode}
        autoComplete={isOwnContact ? inputMode : 'off'}
        enterKeyHint={onSubmit ? 'send' : 'done'}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={(text) => updateValues({ [channel]: text })}
        onSubmitEditing={() => void onSubmit?.()}
      />
    </>
  );
}
