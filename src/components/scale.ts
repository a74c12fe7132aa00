import {createContext, useContext} from 'react';

/** How much larger than on a phone the controls inside are drawn. */
export const ScaleContext = createContext(1);

export const useScale = (): number => useContext(ScaleContext);
