import { createContext } from 'react';
import { MAX_FONT_SCALE } from '../constants/typography';

/** The largest font scale that a ThemedText below the provider follows. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);
