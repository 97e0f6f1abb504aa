import { formatLocalDate, MIN_BEST_RATING } from '@swellback/domain';
import countBy from 'lodash/countBy.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { Column, Row } from '../../components/Layout.jsx';
import { applyOpacity } from '../../constants/theme.js';
import { useAccountState, useTodayDate } from '../../context/AccountContext.js';
import { useTheme } from '../../context/ThemeContext.jsx';
import { formatCount } from '../../utils/formatting.js';
import { buildActivityWeeks } from './activityWeeks.js';

const WEEK_COUNT = 26;
const CELL_GAP = 2.5;

/** A month needs this many columns for its name to fit. */
const MIN_LABELLED_WEEK_COUNT = 3;

function getCellColor(rating, colors) {
    if (rating === 0) {
        return colors.surfaceVariant;
    }
    if (rating >= MIN_BEST_RATING) {
        return colors.rating;
    }
    return applyOpacity(colors.rating, rating >= 6 ? 0.55 : 0.28);
}

export const ActivityCard = memo(function ActivityCard({ sessions, spotsById }) {
    const { colors, isDark } = useTheme();
    const todayDate = useTodayDate(useAccountState((state) => state.locale.timezone));
    const weeks = buildActivityWeeks({ sessions, spotsById, todayDate, weekCount: WEEK_COUNT });
    const surfDayCount = weeks.flat().filter((day) => day.rating > 0).length;
    const weekCountsByMonth = countBy(weeks, (week) =>
        formatLocalDate(week.at(-1).localDate, 'MMM'),
    );

    return (
        <Card title="Time in the water" detail={`${isDark ? 'Brighter' : 'Darker'} is better`}>
            <Column
                gap="xxs"
                accessible
                role="img"
                aria-label={`Surfed on ${formatCount(surfDayCount, 'day')} in the last ${WEEK_COUNT} weeks`}
            >
                <Row>
                    {Object.entries(weekCountsByMonth).map(([monthName, weekCount]) => (
                        <AppText
                            key={monthName}
                            variant="caption"
                            color="textMuted"
                            numberOfLines={1}
                            ellipsizeMode="clip"
                            style={{ flex: weekCount }}
                        >
                            {weekCount >= MIN_LABELLED_WEEK_COUNT ? monthName : ''}
                        </AppText>
                    ))}
                </Row>
                <Row align="flex-start" style={styles.cells}>
                    {weeks.map((week) => (
                        <Column key={week[0].localDate} fill style={styles.cells}>
                            {week.map(({ localDate, rating }) => (
                                <View
                                    key={localDate}
                                    style={[
                                        styles.cell,
                                        { backgroundColor: getCellColor(rating, colors) },
                                    ]}
                                />
                            ))}
                        </Column>
                    ))}
                </Row>
            </Column>
        </Card>
    );
});

const styles = StyleSheet.create({
    cells: { gap: CELL_GAP },
    cell: { aspectRatio: 1, borderRadius: 3 },
});
