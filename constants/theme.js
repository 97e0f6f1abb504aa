// The design tokens. DESIGN.md explains how they are used.

export const FONTS = {
    regular: 'Inter_400Regular',
    medium: 'Inter_500Medium',
    semiBold: 'Inter_600SemiBold',
    bold: 'Inter_700Bold',
};

export const TEXT_STYLES = {
    display: { fontFamily: FONTS.bold, fontSize: 52, lineHeight: 58, letterSpacing: -2 },
    score: { fontFamily: FONTS.bold, fontSize: 40, lineHeight: 46, letterSpacing: -1.2 },
    screenTitle: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
    headline: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
    title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
    value: { fontFamily: FONTS.bold, fontSize: 19, lineHeight: 24, letterSpacing: -0.3 },
    cardTitle: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
    button: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 21 },
    body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
    bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
    input: { fontFamily: FONTS.medium, fontSize: 15 },
    detail: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
    detailStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
    overline: {
        fontFamily: FONTS.semiBold,
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 0.9,
        textTransform: 'uppercase',
    },
    caption: { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 15 },
    captionStrong: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 15 },
};

/** Font sizes of the text that Skia draws in the timeline. */
export const CHART_FONT_SIZES = { value: 12, label: 10 };

export const MAX_FONT_SCALE = 1.4;

export const SPACING = { xxs: 2, xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };
export const RADII = { badge: 8, tile: 12, card: 16, sheet: 24, pill: 999 };
export const ICON_SIZES = { small: 14, medium: 20, large: 24, illustration: 34 };
export const MIN_TOUCH_SIZE = 44;
export const DISABLED_OPACITY = 0.45;

/** Appends an alpha channel to a '#RRGGBB' colour. */
export function applyOpacity(hexColor, opacity) {
    return (
        hexColor +
        Math.round(opacity * 255)
            .toString(16)
            .padStart(2, '0')
    );
}

export const DARK_THEME = {
    isDark: true,
    colors: {
        background: '#08111A',
        surface: '#111D29',
        surfaceVariant: '#1B2A39',
        outline: '#26384A',
        textPrimary: '#EFF5F9',
        textMuted: '#93A6B7',
        accent: '#3FDCC8',
        onAccent: '#03201C',
        wave: '#5CB0FF',
        rating: '#FFC857',
        windOffshore: '#52D88A',
        windCross: '#F3B24C',
        windOnshore: '#FF8273',
        success: '#52D88A',
        warning: '#F3B24C',
        error: '#FF8273',
        thumb: '#FFFFFF',
        scrim: '#000000A6',
        night: '#00000047',
        mapSea: '#0D2B40',
        mapLand: '#1C2A30',
    },
    shadows: { card: 'none', floating: '0px 6px 20px rgba(0, 0, 0, 0.45)' },
};

export const LIGHT_THEME = {
    isDark: false,
    colors: {
        background: '#EFF4F7',
        surface: '#FFFFFF',
        surfaceVariant: '#E6EDF2',
        outline: '#D5DFE7',
        textPrimary: '#10202E',
        textMuted: '#526676',
        accent: '#00756B',
        onAccent: '#FFFFFF',
        wave: '#1668C4',
        rating: '#8A5A00',
        windOffshore: '#14753C',
        windCross: '#8F5600',
        windOnshore: '#BF3626',
        success: '#14753C',
        warning: '#8F5600',
        error: '#BF3626',
        thumb: '#FFFFFF',
        scrim: '#10202E73',
        night: '#10202E12',
        mapSea: '#C5E0F2',
        mapLand: '#EEF0E6',
    },
    shadows: {
        card: '0px 2px 10px rgba(16, 32, 46, 0.06)',
        floating: '0px 6px 20px rgba(16, 32, 46, 0.16)',
    },
};

export const WIND_COLOR_NAMES = {
    offshore: 'windOffshore',
    cross: 'windCross',
    onshore: 'windOnshore',
};
