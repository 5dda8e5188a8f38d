/** On a phone an active gesture already keeps the touch from lists and buttons. */
export function useHeldPointer(_isDragging: boolean) {}
