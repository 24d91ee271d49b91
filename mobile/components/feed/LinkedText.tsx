import { Linking } from 'react-native';
import { Text, type TextProps } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { splitAtLinks } from './message-text';

function Link({ url, onLongPress }: { url: string; onLongPress: () => void }) {
  const { run } = useAsyncAction(() => Linking.openURL(url), useToast());
  return (
    <Text
      role="link"
      color="link"
      className="underline"
      onPress={() => void run()}
      onLongPress={onLongPress}
    >
      {url}
    </Text>
  );
}

interface LinkedTextProps extends TextProps {
  text: string;
  onLinkLongPress: () => void;
}

/** A user's text, in which web addresses open the browser. */
export function LinkedText({ text, onLinkLongPress, ...props }: LinkedTextProps) {
  return (
    <Text {...props}>
      {splitAtLinks(text).map((part, index) =>
        index % 2 === 0 ? part : <Link key={index} url={part} onLongPress={onLinkLongPress} />,
      )}
    </Text>
  );
}
