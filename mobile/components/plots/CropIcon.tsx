import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';

const cropIcons: Record<string, IconName> = {
  maize: 'corn',
  rice: 'barley',
  wheat: 'barley',
  barley: 'barley',
  sorghum: 'barley',
  millet: 'barley',
  quinoa: 'barley',
  teff: 'barley',
  coffee: 'leaf',
  tea: 'leaf',
  cabbage: 'leaf',
  cocoa: 'seed',
  sesame: 'seed',
  sugarcane: 'grass',
  cotton: 'flower-poppy',
  sunflower: 'flower',
  groundnut: 'peanut',
  bell_pepper: 'chili-mild',
  chili: 'chili-mild',
  banana: 'palm-tree',
  plantain: 'palm-tree',
  papaya: 'palm-tree',
  oil_palm: 'palm-tree',
  coconut: 'palm-tree',
  avocado: 'tree',
  mango: 'tree',
  cashew: 'tree',
  orange: 'fruit-citrus',
  pineapple: 'fruit-pineapple',
  apple: 'food-apple',
  grape: 'fruit-grapes',
};

export function CropIcon({ cropId }: { cropId: string | null }) {
  return (
    <View className="size-control items-center justify-center rounded-card bg-brand-surface">
      <Icon name={cropIcons[cropId ?? ''] ?? 'sprout'} size={28} color="link" />
    </View>
  );
}
