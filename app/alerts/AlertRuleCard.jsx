import { useNavigation } from '@react-navigation/native';
import {
    canEnableAlert,
    ERROR_REASONS,
    getBestSessions,
    getMaxAlertScore,
    MIN_BEST_RATING,
} from '@swellback/domain';
import { useMemo } from 'react';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { InlineMessage } from '../../components/InlineMessage.jsx';
import { Column, Row } from '../../components/Layout.jsx';
import { Spinner } from '../../components/Spinner.jsx';
import { Toggle } from '../../components/Toggle.jsx';
import { useAsyncAction } from '../../components/useAsyncAction.js';
import { useAccountActions, useAccountState } from '../../context/AccountContext.js';
import { selectIsAlertOn, selectIsSpotLocked, selectSpotSessions } from '../../store/selectors.js';
import { formatCount } from '../../utils/formatting.js';
import { AlertPreferences } from './AlertPreferences.jsx';

function findBlockingNotice({ isLocked, sessions, bestSessionCount }) {
    if (isLocked) {
        return { icon: 'lock-closed', message: 'Locked on the free plan' };
    }
    if (bestSessionCount > 0) {
        return null;
    }
    const hasHighRating = sessions.some((session) => session.rating >= MIN_BEST_RATING);
    return {
        message: hasHighRating
            ? 'Your 8+ session has no conditions yet'
            : 'Needs a session rated 8+',
    };
}

/** `isExpanded` shows the preferences even while the alert is off. */
export const AlertRuleCard = ({ spot, isExpanded }) => {
    const navigation = useNavigation();
    const { setAlertEnabled } = useAccountActions();
    const sessions = useAccountState((state) => selectSpotSessions(state, spot.id));
    const isLocked = useAccountState((state) => selectIsSpotLocked(state, spot.id));
    const rule = useAccountState((state) =>
        state.alertRules.find(({ spotId }) => spotId === spot.id),
    );
    const isOn = useAccountState((state) => selectIsAlertOn(state, spot.id));
    const isWithinLimit = useAccountState(({ user, alertRules, nowMs }) =>
        canEnableAlert({ user, alertRules, nowMs, spotId: spot.id }),
    );
    const bestSessions = useMemo(() => getBestSessions(sessions), [sessions]);
    const notice = findBlockingNotice({
        isLocked,
        sessions,
        bestSessionCount: bestSessions.length,
    });
    const openPlan = () => navigation.navigate('Plan', { limit: 'alerts' });

    const { runAction, isBusy, errorMessage } = useAsyncAction((enabled) =>
        setAlertEnabled(spot, enabled).catch((error) => {
            if (error.reason !== ERROR_REASONS.alertLimit) {
                throw error;
            }
            openPlan();
        }),
    );

    return (
        <Card>
            <Row gap="m">
                <Column fill gap="xxs">
                    <AppText variant="cardTitle" numberOfLines={2}>
                        {spot.name}
                    </AppText>
                    {notice ? (
                        <InlineMessage tone="warning" {...notice} />
                    ) : (
                        <AppText variant="detail" color="textMuted">
                            {isOn ? 'Matching' : 'Off ·'}{' '}
                            {formatCount(bestSessions.length, 'session')} rated 8+
                        </AppText>
                    )}
                </Column>
                {isBusy && <Spinner />}
                <Toggle
                    label={`Alerts for ${spot.name}`}
                    isOn={isOn}
                    disabled={notice !== null && !isOn}
                    onChange={(enabled) =>
                        enabled && !isWithinLimit ? openPlan() : runAction(enabled)
                    }
                />
            </Row>
            <InlineMessage tone="error" message={errorMessage} />
            {rule && !notice && (isOn || isExpanded) && (
                <AlertPreferences
                    spot={spot}
                    rule={rule}
                    sessions={sessions}
                    maxScore={getMaxAlertScore(bestSessions)}
                />
            )}
        </Card>
    );
};
