import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HistoryTab } from '@/app/routes';
import { Gradient } from '@/components/ui/Gradient';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

const TABS: HistoryTab[] = ['reports', 'recommendations', 'treatments'];

interface HistoryTabsProps {
  value: HistoryTab;
  onChange: (tab: HistoryTab) => void;
}

export function HistoryTabs({ value, onChange }: HistoryTabsProps) {
  const { t } = useTranslation('history');
  return (
    <View role="tablist" className="flex-row flex-wrap border-b border-divider px-2">
      {TABS.map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === value}
          onPress={() => onChange(tab)}
          className="min-h-touch max-w-full grow items-center justify-center px-1"
        >
          <Text size="label" weight="semibold" color={tab === value ? 'link' : 'secondary'}>
            {t(`tabs.${tab}`)}
          </Text>
          {tab === value && <Gradient className="absolute inset-x-2 bottom-0 h-1 rounded-t-full" />}
        </Touchable>
      ))}
    </View>
  );
}
