import { use } from 'react';
import { useStore as useZustandStore } from 'zustand';
import { ServicesContext, StoresContext } from '../contexts/StoresContext.js';

export const useServices = () => use(ServicesContext);
export const useStores = () => use(StoresContext);

/** A slice of a named store. The selector must return something stable, not a new array or object. */
export const useStore = (name, selector) => useZustandStore(useStores()[name], selector);

/** A store's actions, without re-rendering when it changes. */
export const useActions = (name) => useStores()[name].getInitialState();

export const useUser = () => useStore('auth', (state) => state.user);
export const useIsOffline = () => useStore('link', (state) => state.isOffline);

/** `{ say, fail, confirm }`. */
export const useFeedback = () => useActions('feedback');
