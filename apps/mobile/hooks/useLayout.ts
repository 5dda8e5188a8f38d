import { createContext, use } from 'react';

export const LayoutContext = createContext({
  isWide: false,
  isCramped: false,
  /** The window's width, measured in normal-sized text. */
  textWidth: 0,
});

export const useLayout = () => use(LayoutContext);
