import { applyOpacity, DARK_THEME, LIGHT_THEME } from '../../constants/theme.js';
import { getScoreColors } from '../../utils/scoreColors.js';

/** WCAG 2 level AA, for text of normal size. */
const MIN_CONTRAST = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
const TINTED_COLOR_NAMES = [
    'textMuted',
    'accent',
    'rating',
    'windOffshore',
    'windCross',
    'windOnshore',
];
const TEXT_COLOR_NAMES = [...TINTED_COLOR_NAMES, 'textPrimary', 'success', 'warning', 'error'];

const parseChannels = (hexColor) =>
    hexColor.match(/\w\w/g).map((digits) => parseInt(digits, 16) / 255);

/** Returns the relative luminance of `color` drawn over the opaque `baseColor`. */
function computeLuminance(color, baseColor) {
    const channels = parseChannels(color);
    const alpha = channels[3] ?? 1;
    return parseChannels(baseColor)
        .map((baseChannel, index) => channels[index] * alpha + baseChannel * (1 - alpha))
        .map((channel) =>
            channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
        )
        .reduce((sum, channel, index) => sum + channel * LUMINANCE_WEIGHTS[index], 0);
}

describe.each([
    ['dark', DARK_THEME],
    ['light', LIGHT_THEME],
])('the %s theme', (themeName, { colors }) => {
    function computeContrast(textColorName, fill) {
        const luminances = [colors[textColorName], fill].map(
            (color) => computeLuminance(color, colors.surface) + 0.05,
        );
        return Math.max(...luminances) / Math.min(...luminances);
    }

    test.each(['background', 'surface', 'surfaceVariant'])('has legible text on %s', (fillName) => {
        expect(
            TEXT_COLOR_NAMES.filter(
                (name) => computeContrast(name, colors[fillName]) < MIN_CONTRAST,
            ),
        ).toEqual([]);
    });

    test.each(TINTED_COLOR_NAMES)('has legible %s text on its own tint', (name) => {
        expect(computeContrast(name, applyOpacity(colors[name], 0.13))).toBeGreaterThanOrEqual(
            MIN_CONTRAST,
        );
    });

    test.each([null, 25, 50, 75])('has a legible badge for a score of %s', (score) => {
        const { fill, textColorName } = getScoreColors(score, colors);
        expect(computeContrast(textColorName, fill)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });
});
