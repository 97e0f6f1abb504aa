import { MATCH_SCORE } from '@swellback/domain';
import { applyOpacity } from '../constants/theme.js';

/** Returns the fill and the name of the text colour for a score, which may be null. */
export function getScoreColors(score, colors) {
    if (score >= MATCH_SCORE) {
        return { fill: colors.accent, textColorName: 'onAccent' };
    }
    if (score >= 50) {
        return { fill: applyOpacity(colors.accent, 0.38), textColorName: 'textPrimary' };
    }
    if (score >= 25) {
        return { fill: applyOpacity(colors.accent, 0.18), textColorName: 'textPrimary' };
    }
    return { fill: colors.surfaceVariant, textColorName: 'textMuted' };
}
