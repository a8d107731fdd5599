import { useEffect, useState } from 'react';
import type { AppDependencies } from '../modules/AppDependencies';
import { createServices, type Services } from '../services/createServices';

/**
 * Android can recreate the activity, and with it the React tree, while an
 * export runs. A second launch would fail that export as interrupted, so the
 * services live as long as their dependencies.
 */
const launches = new WeakMap<AppDependencies, Promise<Services>>();

/** Returns null until the stored records are loaded. */
export function useLaunchedServices(
  dependencies: AppDependencies,
): Services | null {
  const [services, setServices] = useState<Services | null>(null);
  useEffect(() => {
    const launch = launches.get(dependencies) ?? createServices(dependencies);
    launches.set(dependencies, launch);
    launch.then(setServices);
  }, [dependencies]);
  return services;
}
