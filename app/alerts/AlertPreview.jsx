import { findAlertDays, groupHoursByDay } from '@swellback/domain';
import { AppText } from '../../components/AppText.jsx';
import { Column } from '../../components/Layout.jsx';
import { WeekStrip } from '../../components/WeekStrip.jsx';
import { useAccountState, useNowMs, useTodayDate } from '../../context/AccountContext.js';
import { useTheme } from '../../context/ThemeContext.jsx';
import { selectScoredHours } from '../../store/selectors.js';
import { formatCount, joinDetails } from '../../utils/formatting.js';

const COLOR_NAMES_BY_KIND = { match: 'accent', predicted: 'rating' };

function describeAlertDays(alertDays, minScore) {
    const matchCount = alertDays.filter(({ kind }) => kind === 'match').length;
    const predictedCount = alertDays.length - matchCount;
    const subject = matchCount === 0 ? 'No day' : formatCount(matchCount, 'day');
    return joinDetails(
        `${subject} this week ${matchCount > 1 ? 'reach' : 'reaches'} ${minScore}`,
        predictedCount > 0 && `${predictedCount} predicted 7+`,
    );
}

/** The days of the current forecast that `rule` would announce. */
export const AlertPreview = ({ spot, rule }) => {
    const { colors } = useTheme();
    const nowMs = useNowMs();
    const todayDate = useTodayDate(spot.timezone);
    const scoredHours = useAccountState((state) => selectScoredHours(state, spot));
    const alertDays = findAlertDays(scoredHours ?? [], rule, nowMs);

    const days = groupHoursByDay(scoredHours ?? [], todayDate).map(({ localDate }) => {
        const kind = alertDays.find(({ hour }) => hour.localDate === localDate)?.kind;
        return {
            localDate,
            fill: colors[COLOR_NAMES_BY_KIND[kind] ?? 'surfaceVariant'],
            isHighlighted: kind === 'match',
        };
    });
    return (
        <Column gap="s">
            <AppText variant="detail" color="textMuted">
                {scoredHours
                    ? describeAlertDays(alertDays, rule.minScore)
                    : 'No forecast to preview yet'}
            </AppText>
            <WeekStrip days={days} />
        </Column>
    );
};
