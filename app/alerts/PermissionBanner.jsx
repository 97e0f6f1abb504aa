import { Banner } from '../../components/Banner.jsx';
import { useAccountActions, useAccountState } from '../../context/AccountContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { logHandledError } from '../../utils/logging.js';

export const PermissionBanner = () => {
    const { system } = useServices();
    const { registerForPush } = useAccountActions();
    const permission = useAccountState((state) => state.notificationPermission);
    const hasEnabledRule = useAccountState((state) =>
        state.alertRules.some((rule) => rule.enabled),
    );
    const isDenied = permission === 'denied';

    // On a new phone, alerts can be on before this device has been asked.
    if (!isDenied && !(permission === 'undetermined' && hasEnabledRule)) {
        return null;
    }
    return (
        <Banner
            tone="warning"
            icon="notifications-off-outline"
            title="Notifications are off"
            message="Alerts only show up in the app."
            actionLabel={isDenied ? 'Open settings' : 'Turn on'}
            onPress={() =>
                (isDenied ? system.openSettings() : registerForPush()).catch(logHandledError)
            }
        />
    );
};
