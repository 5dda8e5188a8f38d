import { createContext, use } from 'react';

/** On a phone a screen is a `tab` or `stacked`; in a wide window a `railTab`, `pane` or `panel`. */
type Placement = 'tab' | 'stacked' | 'railTab' | 'pane' | 'panel';

export const PlacementContext = createContext<Placement>('stacked');

export const usePlacement = () => use(PlacementContext);
