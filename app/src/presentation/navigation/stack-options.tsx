import type { PropsWithChildren, ReactElement } from 'react';
import { CrashGuard } from '../components/CrashGuard';

/** Screens draw their own header. */
export const STACK_OPTIONS = { headerShown: false };

/** One screen's crash leaves the others, and the tabs, in use. */
export function guardScreen({ children }: PropsWithChildren): ReactElement {
  return <CrashGuard>{children}</CrashGuard>;
}
