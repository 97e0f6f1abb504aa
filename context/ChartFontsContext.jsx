import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFont } from '@shopify/react-native-skia';
import { createContext, useContext, useMemo } from 'react';
import { CHART_FONT_SIZES } from '../constants/theme.js';

const ChartFontsContext = createContext(null);

/** useFont loads its file on every mount, so the app loads Skia's fonts once, at start-up. */
export const ChartFontsProvider = ({ children }) => {
    const regular = useFont(Inter_400Regular, CHART_FONT_SIZES.value);
    const strong = useFont(Inter_600SemiBold, CHART_FONT_SIZES.value);
    const small = useFont(Inter_600SemiBold, CHART_FONT_SIZES.label);
    const fonts = useMemo(
        () => regular && strong && small && { regular, strong, small },
        [regular, strong, small],
    );
    return <ChartFontsContext value={fonts}>{children}</ChartFontsContext>;
};

/** Returns the fonts by name, or null until they have loaded. */
export function useChartFonts() {
    return useContext(ChartFontsContext);
}
