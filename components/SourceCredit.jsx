import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../constants/theme.js';
import { useServices } from '../context/ServicesContext.js';
import { formatSources } from '../utils/formatting.js';
import { logHandledError } from '../utils/logging.js';
import { AppText } from './AppText.jsx';
import { PressableScale } from './PressableScale.jsx';

const PROVIDER_URL = 'https://open-meteo.com/';

/** Names a snapshot's sources. The provider's licence requires the link beside displayed data. */
export const SourceCredit = ({ source }) => {
    const { system } = useServices();
    return (
        <PressableScale
            role="link"
            label={`${formatSources(source)}. Weather data by Open-Meteo.com`}
            onPress={() => system.openUrl(PROVIDER_URL).catch(logHandledError)}
            style={styles.link}
        >
            <AppText variant="caption" color="textMuted">
                <AppText variant="captionStrong" color="accent">
                    Weather data by Open-Meteo.com
                </AppText>{' '}
                · {formatSources(source)}
            </AppText>
        </PressableScale>
    );
};

const styles = StyleSheet.create({
    link: { minHeight: MIN_TOUCH_SIZE, marginVertical: -SPACING.xs, justifyContent: 'center' },
});
