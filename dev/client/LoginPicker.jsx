import { OptionSheet } from '../../components/OptionSheet.jsx';
import { devOptions } from './devOptions.js';
import { useDevStore } from './devStore.js';

const OPTIONS = devOptions.logins.map(({ subject, label, description }) => ({
    value: subject,
    label,
    detail: description,
}));

export const LoginPicker = () => {
    const resolveLogin = useDevStore((state) => state.resolveLogin);
    return (
        resolveLogin && (
            <OptionSheet
                title="Test logins"
                options={OPTIONS}
                onSelect={(subject) => resolveLogin({ subject })}
                onClose={() => resolveLogin(null)}
            />
        )
    );
};
