import { FREE_ALERT_LIMIT, FREE_SPOT_LIMIT, getEffectiveAlertRules } from '@swellback/domain';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { Column, Row } from '../../components/Layout.jsx';
import { ProgressBar } from '../../components/ProgressBar.jsx';
import { useAccountState } from '../../context/AccountContext.js';

export const UsageCard = ({ isPremium }) => {
    const spotCount = useAccountState((state) => state.spots.length);
    const alertCount = useAccountState((state) => getEffectiveAlertRules(state).length);
    const allowances = [
        { label: 'Spots', count: spotCount, limit: FREE_SPOT_LIMIT },
        { label: 'Spots with alerts', count: alertCount, limit: FREE_ALERT_LIMIT },
    ];

    return (
        <Card title={isPremium ? 'Your use' : 'Free limits'}>
            {allowances.map(({ label, count, limit }) => (
                <Column key={label} gap="s">
                    <Row justify="space-between">
                        <AppText>{label}</AppText>
                        <AppText variant="bodyStrong">
                            {isPremium ? count : `${count} of ${limit}`}
                        </AppText>
                    </Row>
                    {!isPremium && (
                        <ProgressBar
                            label={label}
                            fraction={count / limit}
                            color={count < limit ? 'accent' : 'warning'}
                        />
                    )}
                </Column>
            ))}
            <AppText variant="detail" color="textMuted">
                Sessions, forecasts, predictions, import and export are unlimited on every plan.
            </AppText>
        </Card>
    );
};
