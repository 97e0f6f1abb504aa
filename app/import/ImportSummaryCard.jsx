import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Card, Tile } from '../../components/Card.jsx';
import { InlineMessage } from '../../components/InlineMessage.jsx';
import { Row } from '../../components/Layout.jsx';

export const ImportSummaryCard = ({ importPlan, notices }) => {
    const totals = [
        { label: 'To import', count: importPlan.sessionValues.length, color: 'accent' },
        { label: 'Logged before', count: importPlan.duplicateCount, color: 'textPrimary' },
        { label: 'Unusable', count: importPlan.rowErrors.length, color: 'warning' },
    ];
    return (
        <Card title="Nothing is saved yet">
            <Row gap="s" align="stretch">
                {totals.map(({ label, count, color }) => (
                    <Tile key={label} style={styles.tile}>
                        <AppText variant="value" color={count > 0 ? color : 'textMuted'}>
                            {count}
                        </AppText>
                        <AppText variant="caption" color="textMuted">
                            {label}
                        </AppText>
                    </Tile>
                ))}
            </Row>
            {notices.map(({ kind, message }) => (
                <InlineMessage key={kind} message={message} />
            ))}
        </Card>
    );
};

const styles = StyleSheet.create({
    tile: { flex: 1 },
});
