import { collection, deleteDoc, doc, getDocs, onSnapshot, setDoc } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { useEffect, useState } from 'react';
import { AppText } from '../../components/AppText.jsx';
import { BottomSheet } from '../../components/BottomSheet.jsx';
import { Button } from '../../components/Button.jsx';
import { Chip } from '../../components/Chip.jsx';
import { InlineMessage } from '../../components/InlineMessage.jsx';
import { Column, Row } from '../../components/Layout.jsx';
import { useAsyncAction } from '../../components/useAsyncAction.js';
import { SPACING } from '../../constants/theme.js';
import { useAuthState } from '../../context/AuthContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { PROVIDER_FAULTS } from '../provider/faultNames.js';
import { useDevStore } from './devStore.js';

const NO_FAULT = 'none';

const SETTINGS = [
    { name: 'signInOutcome', title: 'Sign-in', values: ['success', 'error'] },
    {
        name: 'purchaseOutcome',
        title: 'Purchase',
        values: ['success', 'cancelled', 'error', 'not on sale'],
    },
    {
        name: 'notificationPermission',
        title: 'Notification permission',
        values: ['undetermined', 'granted', 'denied'],
    },
];

const ChoiceGroup = ({ title, values, selectedValue, onSelect }) => (
    <Column role="radiogroup" aria-label={title}>
        <AppText variant="overline" color="textMuted">
            {title}
        </AppText>
        <Row wrap style={{ columnGap: SPACING.xs }}>
            {values.map((value) => (
                <Chip
                    key={value}
                    role="radio"
                    label={value}
                    isSelected={value === selectedValue}
                    onPress={() => onSelect(value)}
                />
            ))}
        </Row>
    </Column>
);

const ProviderFaultGroup = ({ ownerFirestore }) => {
    const [reference] = useState(() => doc(ownerFirestore, 'devProviderFaults', 'everywhere'));
    const [activeFault, setActiveFault] = useState(NO_FAULT);
    useEffect(
        () =>
            onSnapshot(reference, (snapshot) => setActiveFault(snapshot.get('fault') ?? NO_FAULT)),
        [reference],
    );
    const selectFault = async (fault) => {
        await (fault === NO_FAULT
            ? deleteDoc(reference)
            : setDoc(reference, { fault, point: null }));
        // A cached forecast would hide the fault for up to an hour.
        const { docs } = await getDocs(collection(ownerFirestore, 'forecastCache'));
        await Promise.all(docs.map((document) => deleteDoc(document.ref)));
    };
    return (
        <ChoiceGroup
            title="Provider failure"
            values={[NO_FAULT, ...PROVIDER_FAULTS]}
            selectedValue={activeFault}
            onSelect={selectFault}
        />
    );
};

export const DevPanel = ({ emulators }) => {
    const devState = useDevStore();
    const { billing, callables } = useServices();
    const account = useAuthState((state) => state.account);

    const closePanel = () => {
        useDevStore.setState({ isPanelOpen: false });
        // Closing the panel stands in for returning from system settings.
        account?.actions.syncPushRegistration();
    };
    const expiryAction = useAsyncAction(async () => {
        await billing.setEntitlementStatus(account.uid, 'expired');
        await callables.syncEntitlement();
        closePanel();
    });
    const scheduleAction = useAsyncAction(async () => {
        await account.actions.syncPushRegistration();
        await httpsCallable(emulators.functions, 'runScheduleNow')();
        closePanel();
    });

    return (
        <BottomSheet onClose={closePanel}>
            <AppText variant="title">Fakes</AppText>
            {SETTINGS.map(({ name, ...groupProps }) => (
                <ChoiceGroup
                    key={name}
                    {...groupProps}
                    selectedValue={devState[name]}
                    onSelect={(value) => useDevStore.setState({ [name]: value })}
                />
            ))}
            <ProviderFaultGroup ownerFirestore={emulators.ownerFirestore} />
            <InlineMessage
                tone="error"
                message={expiryAction.errorMessage ?? scheduleAction.errorMessage}
            />
            <Button
                label="Expire Premium"
                variant="secondary"
                disabled={!account}
                isBusy={expiryAction.isBusy}
                onPress={expiryAction.runAction}
            />
            <Button
                label="Run the schedule now"
                variant="secondary"
                disabled={!account}
                isBusy={scheduleAction.isBusy}
                onPress={scheduleAction.runAction}
            />
            <Button label="Done" onPress={closePanel} />
        </BottomSheet>
    );
};
