import { Text, type TextProps } from 'react-native';
import { useOpenLink } from '../../hooks/useOpenLink';

export type LinkProps = Pick<TextProps, 'style' | 'children'> & { href: string };

export function Link({ href, ...text }: LinkProps) {
  const open = useOpenLink();
  return <Text {...text} role="link" onPress={() => open(href)} />;
}
