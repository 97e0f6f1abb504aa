import { formatClockTime } from '@swellback/domain';
import range from 'lodash/range.js';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { use24HourClock } from '../../context/AccountContext.js';
import { formatDuration } from '../../utils/formatting.js';
import { DATE_ORDERS } from '../../utils/sessionCsv/index.js';
import { MappingRow } from './MappingRow.jsx';

const DEFAULT_DURATIONS_MIN = [30, 45, 60, 90, 120, 150, 180];
const DEFAULT_START_TIMES = range(5, 21).map((hour) => `${String(hour).padStart(2, '0')}:00`);

function buildControls(uses24HourClock) {
    return {
        dateOrder: {
            title: 'Date order',
            options: [
                { value: DATE_ORDERS.dayFirst, label: 'Day first', detail: '03/04 is 3 April' },
                { value: DATE_ORDERS.monthFirst, label: 'Month first', detail: '03/04 is March 4' },
            ],
        },
        defaultStartTime: {
            title: 'Default start',
            options: DEFAULT_START_TIMES.map((value) => ({
                value,
                label: formatClockTime(value, uses24HourClock),
            })),
        },
        defaultDurationMin: {
            title: 'Default duration',
            options: DEFAULT_DURATIONS_MIN.map((value) => ({
                value,
                label: formatDuration(value),
            })),
        },
    };
}

/** One of parseSessionCsv's questions. It has no default answer, so nothing is guessed. */
export const QuestionCard = ({ question, answer, onAnswer }) => (
    <Card title="Question">
        <AppText>{question.message}</AppText>
        <MappingRow
            {...buildControls(use24HourClock())[question.key]}
            value={answer}
            onChange={onAnswer}
        />
    </Card>
);
