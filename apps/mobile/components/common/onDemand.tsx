import { createElement, useEffect, useState, type ComponentType } from 'react';

/**
 * A component whose code loads when it is first drawn. `React.lazy` would do, but Suspense holds
 * its content back for 300 ms even when the code is there at once.
 */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props> | { default: ComponentType<Props> }>,
) {
  let loaded: ComponentType<Props> | undefined;
  const preload = async () => {
    const found = loaded ?? (await load());
    loaded = 'default' in found ? found.default : found;
  };

  function OnDemand(props: Props) {
    const [{ component, error }, setOutcome] = useState({
      component: loaded,
      error: null as unknown,
    });
    useEffect(() => {
      if (component) return;
      const settle = (thrown?: unknown) => setOutcome({ component: loaded, error: thrown });
      preload().then(settle, settle);
    }, [component]);
    if (error) throw error;
    return component ? createElement(component, props) : null;
  }

  return Object.assign(OnDemand, { preload });
}
