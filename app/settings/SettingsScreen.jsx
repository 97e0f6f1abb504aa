import Constants from 'expo-constants';
import { useState } from 'react';
import { AppText } from '../../components/AppText.jsx';
import { InlineMessage } from '../../components/InlineMessage.jsx';
import { Screen, ScreenScrollView } from '../../components/Screen.jsx';
import { ScreenHeader } from '../../components/ScreenHeader.jsx';
import { useAsyncAction } from '../../components/useAsyncAction.js';
import { useAccountActions, useAccountState } from '../../context/AccountContext.js';
import { selectHasPremium } from '../../store/selectors.js';
import { formatCount, joinDetails } from '../../utils/formatting.js';
import { SyncBanner } from '../sync/SyncBanner.jsx';
import { DeleteAccountDialog } from './DeleteAccountDialog.jsx';
import { SettingsGroup } from './SettingsGroup.jsx';
import { SignOutDialog } from './SignOutDialog.jsx';
import { UnitsCard } from './UnitsCard.jsx';

const CONNECTION_TEXTS = { online: 'Up to date', connecting: 'Connecting…', offline: 'Offline' };

function describeSyncStatus({ pendingWrites, refusedWrites, connectionStatus }) {
    const unsyncedCount = pendingWrites.length + refusedWrites.length;
    return unsyncedCount > 0 ? `${unsyncedCount} not synced` : CONNECTION_TEXTS[connectionStatus];
}

export const SettingsScreen = ({ navigation }) => {
    const planName = useAccountState(selectHasPremium) ? 'Premium' : 'Free';
    const sessionCount = useAccountState((state) => state.sessions.length);
    const syncStatusText = useAccountState(describeSyncStatus);
    const exportAction = useAsyncAction(useAccountActions().exportSessions);
    const [openDialogName, setOpenDialogName] = useState(null);
    const closeDialog = () => setOpenDialogName(null);
    const openArticle = (articleName) => navigation.navigate('Article', { articleName });

    const logRows = [
        {
            title: 'Import a surf diary',
            icon: 'download-outline',
            onPress: () => navigation.navigate('Import'),
        },
        {
            title: 'Export sessions',
            icon: 'share-outline',
            value: 'CSV',
            isBusy: exportAction.isBusy,
            onPress: exportAction.runAction,
        },
        {
            title: 'Sync',
            icon: 'cloud-outline',
            value: syncStatusText,
            onPress: () => navigation.navigate('Sync'),
        },
    ];
    const aboutRows = [
        {
            title: 'How the score works',
            icon: 'sparkles-outline',
            onPress: () => openArticle('score'),
        },
        { title: 'Data credits', icon: 'globe-outline', onPress: () => openArticle('credits') },
        {
            title: 'Privacy policy',
            icon: 'shield-checkmark-outline',
            onPress: () => openArticle('privacy'),
        },
    ];
    const accountRows = [
        {
            title: 'Plan',
            icon: 'diamond-outline',
            value: planName,
            onPress: () => navigation.navigate('Plan'),
        },
        { title: 'Sign out', icon: 'log-out-outline', onPress: () => setOpenDialogName('signOut') },
        {
            title: 'Delete account',
            icon: 'trash-outline',
            iconColor: 'error',
            onPress: () => setOpenDialogName('deleteAccount'),
        },
    ];

    return (
        <Screen>
            <ScreenHeader
                overline={joinDetails(`${planName} plan`, formatCount(sessionCount, 'session'))}
                title="Settings"
            />
            <ScreenScrollView>
                <UnitsCard />
                <SyncBanner />
                <SettingsGroup title="Your log" rows={logRows} />
                <InlineMessage tone="error" message={exportAction.errorMessage} />
                <SettingsGroup title="Account" rows={accountRows} />
                <SettingsGroup title="About" rows={aboutRows} />
                <AppText variant="detail" color="textMuted" align="center">
                    Swellback {Constants.expoConfig.version}
                </AppText>
            </ScreenScrollView>
            {openDialogName === 'signOut' && <SignOutDialog onCancel={closeDialog} />}
            {openDialogName === 'deleteAccount' && <DeleteAccountDialog onCancel={closeDialog} />}
        </Screen>
    );
};
