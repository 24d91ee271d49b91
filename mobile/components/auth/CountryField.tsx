import { FlashList } from '@shopify/flash-list';
import type { CountryCode } from 'libphonenumber-js/min';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { formatCountry, searchCountries } from './countries';

interface CountryFieldProps {
  countries: CountryCode[];
  value: CountryCode | undefined;
  onChange: (country: CountryCode) => void;
}

function CountryList({ countries, value, onChange }: CountryFieldProps) {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField placeholder={t('contact.searchCountry')} value={query} onChangeText={setQuery} />
      <FlashList
        data={searchCountries(countries, query, language)}
        keyExtractor={(country) => country}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <ListRow
            label={formatCountry(item, language)}
            trailing={item === value && <Icon name="check" color="link" />}
            onPress={() => onChange(item)}
          />
        )}
        ListEmptyComponent={
          <Text color="secondary" className="p-6 text-center">
            {t('contact.noCountry')}
          </Text>
        }
      />
    </>
  );
}

export function CountryField({ countries, value, onChange }: CountryFieldProps) {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('contact.country')}
        value={value ? formatCountry(value, language) : null}
        placeholder={t('contact.chooseCountry')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet hasList title={t('contact.country')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <CountryList
          countries={countries}
          value={value}
          onChange={(country) => {
            setIsOpen(false);
            onChange(country);
          }}
        />
      </Sheet>
    </>
  );
}
