import { HEIGHT_UNITS, SPEED_UNITS } from '@swellback/domain';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Row } from '../../../components/Layout.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useUnits } from '../../../context/AccountContext.js';
import { getRatingUnlockText } from '../ratingUnlockText.js';
import { ROW_LABEL_HEIGHT, ROWS } from './layout.js';

/** The row names, which stay in position while the hours scroll. */
export const RowLabels = ({ sessions, scale }) => {
    const units = useUnits();
    const heightUnit = HEIGHT_UNITS[units.height].label;
    const labels = [
        { row: ROWS.match, title: 'Match' },
        {
            row: ROWS.rating,
            title: 'Your rating',
            detail: getRatingUnlockText(sessions) ?? 'predicted',
        },
        { row: ROWS.waves, title: 'Waves', detail: heightUnit },
        { row: ROWS.swell, title: 'Swell', detail: `${heightUnit} · period` },
        { row: ROWS.wind, title: 'Wind', detail: SPEED_UNITS[units.speed].label },
        { row: ROWS.tide, title: 'Tide', detail: heightUnit },
    ];

    return labels.map(({ row, title, detail }) => (
        <Row
            key={title}
            gap="s"
            style={[styles.label, { top: row.top * scale, height: ROW_LABEL_HEIGHT * scale }]}
        >
            <AppText variant="captionStrong" color="textMuted" style={styles.title}>
                {title}
            </AppText>
            <AppText variant="caption" color="textMuted">
                {detail}
            </AppText>
        </Row>
    ));
};

const styles = StyleSheet.create({
    label: {
        position: 'absolute',
        left: SPACING.m,
        paddingTop: SPACING.xxs,
        pointerEvents: 'none',
    },
    title: { letterSpacing: 0.8, textTransform: 'uppercase' },
});
