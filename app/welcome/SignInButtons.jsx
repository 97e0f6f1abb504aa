import { useState } from 'react';
import { Banner } from '../../components/Banner.jsx';
import { Button } from '../../components/Button.jsx';
import { useAsyncAction } from '../../components/useAsyncAction.js';
import { useAuthState } from '../../context/AuthContext.js';
import { useServices } from '../../context/ServicesContext.js';

const PROVIDER_BUTTONS = {
    apple: { label: 'Continue with Apple', icon: 'logo-apple' },
    google: { label: 'Continue with Google', icon: 'logo-google' },
};

export const SignInButtons = () => {
    const { identity } = useServices();
    const signIn = useAuthState((state) => state.signIn);
    const [lastProvider, setLastProvider] = useState(null);
    const { runAction, isBusy, errorMessage } = useAsyncAction((provider) => {
        setLastProvider(provider);
        return signIn(provider);
    });

    return (
        <>
            {errorMessage && (
                <Banner
                    tone="error"
                    title="Couldn’t sign you in"
                    message={errorMessage}
                    actionLabel="Retry"
                    onPress={() => runAction(lastProvider)}
                />
            )}
            {identity.providers.map((provider, index) => (
                <Button
                    key={provider}
                    {...PROVIDER_BUTTONS[provider]}
                    variant={index === 0 ? 'inverse' : 'secondary'}
                    isBusy={isBusy && provider === lastProvider}
                    onPress={() => runAction(provider)}
                />
            ))}
        </>
    );
};
