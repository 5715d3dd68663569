import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Whether the server can be reached. */
export const useOnline = () => useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

/** Whether the app is on the screen. */
export const useForeground = () => useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
