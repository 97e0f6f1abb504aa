import { HEIGHT_UNITS, SPEED_UNITS } from '@swellback/domain';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { InlineMessage } from '../../components/InlineMessage.jsx';
import { Column, Row } from '../../components/Layout.jsx';
import { SegmentedControl } from '../../components/SegmentedControl.jsx';
import { useAsyncAction } from '../../components/useAsyncAction.js';
import { useAccountActions, useUnits } from '../../context/AccountContext.js';

const QUANTITIES = [
    { name: 'height', label: 'Height', unitsByKey: HEIGHT_UNITS },
    { name: 'speed', label: 'Wind', unitsByKey: SPEED_UNITS },
];

export const UnitsCard = () => {
    const units = useUnits();
    const { runAction, errorMessage } = useAsyncAction(useAccountActions().setUnits);
    return (
        <Card title="Units">
            {QUANTITIES.map(({ name, label, unitsByKey }) => (
                <Row key={name}>
                    <AppText variant="bodyStrong" style={styles.label}>
                        {label}
                    </AppText>
                    <Column fill>
                        <SegmentedControl
                            label={`${label} unit`}
                            options={Object.entries(unitsByKey).map(([value, unit]) => ({
                                value,
                                label: unit.label,
                            }))}
                            selectedValue={units[name]}
                            onSelect={(value) => runAction({ ...units, [name]: value })}
                        />
                    </Column>
                </Row>
            ))}
            <InlineMessage tone="error" message={errorMessage} />
        </Card>
    );
};

const styles = StyleSheet.create({
    label: { width: '32%' },
});
