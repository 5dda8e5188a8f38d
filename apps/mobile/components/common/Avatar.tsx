import { QUADRANTS } from '@fourmost/core';
import { TintedCircle } from './IconBadge';
import { Text } from './Text';

function initialsOf(name: string) {
  const firsts = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return [firsts[0], firsts.slice(1).at(-1)].join('').toUpperCase();
}

/** A person's initials, always in the same colour for the same name. */
export function Avatar({ name, size = 36 }: { name: string; size?: number }) {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  const color = QUADRANTS[sum % QUADRANTS.length] ?? 'primary';
  return (
    <TintedCircle size={size} color={color}>
      <Text
        variant="bodyStrong"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size / 3, lineHeight: size }}
      >
        {initialsOf(name)}
      </Text>
    </TintedCircle>
  );
}
