import type { Site } from '@noonwatt/core/contract';
import { createContext } from 'react';

/** The site whose tabs are open; null on the screens outside them. */
export const SiteContext = createContext<Site | null>(null);
