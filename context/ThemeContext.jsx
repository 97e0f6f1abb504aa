import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_THEME, LIGHT_THEME } from '../constants/theme.js';
import { memoizeByIdentity } from '../utils/memoizeByIdentity.js';

const ThemeContext = createContext(DARK_THEME);

const getThemedStyles = memoizeByIdentity((createStyles, theme) => createStyles(theme));

export const ThemeProvider = ({ children }) => {
    const theme = useColorScheme() === 'light' ? LIGHT_THEME : DARK_THEME;
    return <ThemeContext value={theme}>{children}</ThemeContext>;
};

export function useTheme() {
    return useContext(ThemeContext);
}

/** Returns `createStyles(theme)`, shared by every instance of the component. */
export function useStyles(createStyles) {
    return getThemedStyles(createStyles, useTheme());
}
