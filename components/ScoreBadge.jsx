import { MISSING_VALUE } from '@swellback/domain';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../constants/theme.js';
import { useTheme } from '../context/ThemeContext.jsx';
import { getScoreColors } from '../utils/scoreColors.js';
import { AppText } from './AppText.jsx';

export const ScoreBadge = ({ score, isCompact = false }) => {
    const { fill, textColorName } = getScoreColors(score, useTheme().colors);
    return (
        <View style={[isCompact ? styles.compactBadge : styles.badge, { backgroundColor: fill }]}>
            <AppText
                variant={isCompact ? 'detailStrong' : 'value'}
                color={textColorName}
                align="center"
            >
                {score ?? MISSING_VALUE}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    badge: {
        minWidth: 46,
        paddingVertical: SPACING.s,
        paddingHorizontal: SPACING.xs,
        borderRadius: RADII.tile,
    },
    compactBadge: { alignSelf: 'stretch', paddingVertical: SPACING.xxs, borderRadius: RADII.badge },
});
