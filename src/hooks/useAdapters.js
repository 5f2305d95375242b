import {createContext, useContext} from 'react';

export const AdaptersContext = createContext(null);

/** Returns the platform services that the entry point handed to `<App>`. */
export const useAdapters = () => useContext(AdaptersContext);
