import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { loadData, Skia } from '@shopify/react-native-skia';
import { createContext, useContext, useEffect, useState } from 'react';
import { CHART_FONT_SIZES } from '../constants/theme.js';
import { logHandledError } from '../utils/logging.js';

const ChartFontsContext = createContext(null);

function loadTypeface(source) {
    return loadData(source, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
}

async function loadChartFonts() {
    const [regular, semiBold] = await Promise.all(
        [Inter_400Regular, Inter_600SemiBold].map(loadTypeface),
    );
    return {
        regular: Skia.Font(regular, CHART_FONT_SIZES.value),
        strong: Skia.Font(semiBold, CHART_FONT_SIZES.value),
        small: Skia.Font(semiBold, CHART_FONT_SIZES.label),
    };
}

/** Loads Skia's fonts once. Its useFont hook loads on every mount and leaves failures unhandled. */
export const ChartFontsProvider = ({ children }) => {
    const [fonts, setFonts] = useState(null);
    useEffect(() => {
        loadChartFonts().then(setFonts, logHandledError);
    }, []);
    return <ChartFontsContext value={fonts}>{children}</ChartFontsContext>;
};

/** Returns the fonts by name, or null until they have loaded. */
export function useChartFonts() {
    return useContext(ChartFontsContext);
}
