import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** @returns {ReturnType<typeof import('./createRuntime').createRuntime>} */
export const useRuntime = () => useContext(RuntimeContext);
