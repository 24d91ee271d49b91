import { Text } from './Text';

export function SectionTitle({ title, className = '' }: { title: string; className?: string }) {
  return (
    <Text
      role="heading"
      size="label"
      weight="semibold"
      color="secondary"
      className={`px-1 ${className}`}
    >
      {title}
    </Text>
  );
}
