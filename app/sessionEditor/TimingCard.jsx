import { DURATION_MINUTES_RANGE } from '@swellback/domain';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.jsx';
import { DateTimeField } from '../../components/DateTimeField.jsx';
import { InlineMessage } from '../../components/InlineMessage.jsx';
import { Row } from '../../components/Layout.jsx';
import { CaptionedSlider } from '../../components/StepSlider.jsx';
import { SPACING } from '../../constants/theme.js';
import { useAccountState, useTodayDate } from '../../context/AccountContext.js';
import { selectIsDeviceTime } from '../../store/selectors.js';
import { formatDuration } from '../../utils/formatting.js';

const DURATION_STEP_MIN = 15;

export const TimingCard = ({ input, errors, timezone, onChangeStart, onChangeDuration }) => {
    const isDeviceTime = useAccountState((state) => selectIsDeviceTime(state, timezone));
    const todayDate = useTodayDate(timezone);
    const { date, startTime, durationMin } = input;
    return (
        <Card
            title="When"
            detail={isDeviceTime ? null : 'Local time at the spot'}
            style={styles.card}
        >
            <Row gap="s" align="flex-start">
                <DateTimeField
                    label="Date"
                    mode="date"
                    value={date}
                    defaultValue={todayDate}
                    error={errors.date}
                    onChange={(newDate) => onChangeStart({ date: newDate, startTime })}
                    style={styles.dateField}
                />
                <DateTimeField
                    label="Start"
                    mode="time"
                    value={startTime}
                    error={errors.startTime}
                    onChange={(newTime) => onChangeStart({ date, startTime: newTime })}
                />
            </Row>
            <View>
                <CaptionedSlider
                    caption="In the water"
                    label="Duration"
                    value={durationMin}
                    valueText={formatDuration(durationMin)}
                    range={DURATION_MINUTES_RANGE}
                    step={DURATION_STEP_MIN}
                    onChange={onChangeDuration}
                />
                <InlineMessage tone="error" message={errors.durationMin} />
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { paddingBottom: SPACING.s },
    dateField: { flex: 1.7 },
});
