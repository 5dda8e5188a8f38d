declare module '@lucide/icons/icons/*' {
  const icon: import('@lucide/icons').LucideIconData;
  export default icon;
}

declare module 'react-native-web' {
  export function unstable_createElement(
    tag: string,
    props: { style: unknown },
  ): React.ReactElement<React.HTMLAttributes<HTMLElement>>;
}
