import {
    formatDayName,
    formatHeight,
    formatHeightValue,
    formatLocalDate,
    HEIGHT_UNITS,
} from '@swellback/domain';
import max from 'lodash/max.js';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Column, Row } from '../../components/Layout.jsx';
import { PressableScale } from '../../components/PressableScale.jsx';
import { ScoreBadge } from '../../components/ScoreBadge.jsx';
import { RADII, SPACING } from '../../constants/theme.js';
import { useUnits } from '../../context/AccountContext.js';
import { useStyles } from '../../context/ThemeContext.jsx';

const SINGLE_LINE = { align: 'center', numberOfLines: 1, adjustsFontSizeToFit: true };

/** Each day's largest waves and best daylight score. `days` come from groupHoursByDay. */
export const DayStrip = ({ days, selectedDate, onSelectDay }) => {
    const styles = useStyles(createStyles);
    const units = useUnits();

    return (
        <Row role="tablist" gap="xs" align="stretch">
            {days.map((day) => {
                const { localDate, hours, bestHour } = day;
                const isSelected = localDate === selectedDate;
                const waveHeightM = max(hours.map((hour) => hour.snapshot.waveHeightM));
                const scoreText = bestHour ? `best match ${bestHour.score}` : 'no score';
                return (
                    <PressableScale
                        key={localDate}
                        role="tab"
                        label={`${formatLocalDate(localDate, 'EEEE')}, waves ${formatHeight(waveHeightM, units)}, ${scoreText}`}
                        aria-selected={isSelected}
                        disabled={hours.length === 0}
                        onPress={() => onSelectDay(day)}
                        style={[styles.day, isSelected && styles.selectedDay]}
                    >
                        <AppText
                            variant="captionStrong"
                            color={isSelected ? 'accent' : 'textMuted'}
                            {...SINGLE_LINE}
                        >
                            {formatDayName(localDate, days[0].localDate)}
                        </AppText>
                        <AppText variant="detailStrong" {...SINGLE_LINE} style={styles.height}>
                            {formatHeightValue(waveHeightM, units)}
                            <AppText variant="caption" color="textMuted">
                                {waveHeightM === undefined ? '' : HEIGHT_UNITS[units.height].label}
                            </AppText>
                        </AppText>
                        <Column style={styles.score}>
                            <ScoreBadge isCompact score={bestHour?.score} />
                        </Column>
                    </PressableScale>
                );
            })}
        </Row>
    );
};

const createStyles = ({ colors, shadows }) =>
    StyleSheet.create({
        day: {
            flex: 1,
            gap: SPACING.xxs,
            paddingTop: SPACING.xs,
            borderWidth: 1.5,
            borderRadius: RADII.tile,
            borderColor: colors.surface,
            backgroundColor: colors.surface,
            boxShadow: shadows.card,
        },
        selectedDay: { borderColor: colors.accent },
        height: { letterSpacing: -0.4 },
        score: { padding: SPACING.xxs + 1 },
    });
