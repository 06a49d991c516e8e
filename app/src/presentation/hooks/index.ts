export { type Action, useAction } from './useAction';
export { useAppNavigation } from './useAppNavigation';
export { type Controls, useControls } from './useControls';
export { useFormats } from './useFormats';
export { useLive } from './useLive';
export { useNow } from './useNow';
export { type Remote, useRemote } from './useRemote';
export { useSite } from './useSite';
export { themedStyles, useTheme } from './useTheme';
