import { createContext } from 'react';

/** True deep in the website's history, where a screen unmounts to release its listeners. */
export const IsReleasedContext = createContext(false);
