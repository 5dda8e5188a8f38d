// A browser's gestures need no root, and importing one would bring Reanimated along.
export { Fragment as GestureRoot } from 'react';
