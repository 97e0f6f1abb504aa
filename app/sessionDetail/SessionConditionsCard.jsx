import { formatClockTime, getLocalDateTime, getMidpointHour } from '@swellback/domain';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Button } from '../../components/Button.jsx';
import { Card } from '../../components/Card.jsx';
import { ConditionTiles } from '../../components/ConditionTiles.jsx';
import { Icon } from '../../components/Icon.jsx';
import { InlineMessage } from '../../components/InlineMessage.jsx';
import { Column } from '../../components/Layout.jsx';
import { SourceCredit } from '../../components/SourceCredit.jsx';
import { Spinner } from '../../components/Spinner.jsx';
import { useAsyncAction } from '../../components/useAsyncAction.js';
import {
    use24HourClock,
    useAccountActions,
    useAccountState,
} from '../../context/AccountContext.js';
import { selectIsOffline } from '../../store/selectors.js';
import { describePendingSnapshot } from '../../utils/formatting.js';

const ReadyConditions = ({ session: { snapshot }, spot }) => (
    <Column gap="m">
        <ConditionTiles snapshot={snapshot} spot={spot} />
        {snapshot.isSwellEstimated && (
            <InlineMessage message="Before October 2021 the swell is estimated from the whole sea state." />
        )}
        <SourceCredit source={snapshot.source} />
    </Column>
);

const PendingConditions = () => {
    const isOffline = useAccountState(selectIsOffline);
    return (
        <Column gap="s" align="center" style={styles.placeholder}>
            {isOffline ? (
                <Icon name="cloud-offline-outline" size="illustration" color="textMuted" />
            ) : (
                <Spinner />
            )}
            <AppText variant="bodyStrong">{describePendingSnapshot(isOffline)}</AppText>
            <AppText variant="detail" color="textMuted" align="center">
                Your session is saved. Its waves, wind and tide are pending and will fill in by
                themselves.
            </AppText>
        </Column>
    );
};

const FailedConditions = ({ session }) => {
    const { retrySnapshot } = useAccountActions();
    const { runAction, errorMessage } = useAsyncAction(() => retrySnapshot(session.id));
    return (
        <Column gap="m" align="center" style={styles.placeholder}>
            <Icon name="warning-outline" size="illustration" color="warning" />
            <AppText variant="detail" color="textMuted" align="center">
                We couldn’t get the conditions for this hour, so this session is left out of
                matching.
            </AppText>
            <Button
                label="Conditions unavailable – retry"
                variant="secondary"
                onPress={runAction}
            />
            <InlineMessage tone="error" message={errorMessage} />
        </Column>
    );
};

const CONTENT_BY_SNAPSHOT_STATE = {
    ready: ReadyConditions,
    pending: PendingConditions,
    failed: FailedConditions,
};

export const SessionConditionsCard = ({ session, spot }) => {
    const { time } = getLocalDateTime(getMidpointHour(session), spot.timezone);
    const Content = CONTENT_BY_SNAPSHOT_STATE[session.snapshotState];
    return (
        <Card title={`Conditions at ${formatClockTime(time, use24HourClock())}`}>
            <Content session={session} spot={spot} />
        </Card>
    );
};

const styles = StyleSheet.create({
    // The height of ReadyConditions, so that nothing moves when the values arrive.
    placeholder: { minHeight: 224, justifyContent: 'center' },
});
