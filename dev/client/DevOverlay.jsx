import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText.jsx';
import { PressableScale } from '../../components/PressableScale.jsx';
import { RADII, SPACING } from '../../constants/theme.js';
import { useStyles } from '../../context/ThemeContext.jsx';
import { devOptions } from './devOptions.js';
import { DevPanel } from './DevPanel.jsx';
import { openDevPanel, useDevStore } from './devStore.js';
import { LoginPicker } from './LoginPicker.jsx';
import { PushBanner } from './PushBanner.jsx';

/** The tag that names the data's origin and opens the dev panel, and the fakes' own UI. */
export const DevOverlay = ({ emulators }) => {
    const styles = useStyles(createStyles);
    const isPanelOpen = useDevStore((state) => state.isPanelOpen);
    const top = Math.max(useSafeAreaInsets().top - SPACING.m, SPACING.xxs);

    return (
        <View style={[styles.overlay, { top }]}>
            <PressableScale
                label="Open the dev panel"
                hitSlop={SPACING.m}
                onPress={openDevPanel}
                style={styles.tag}
            >
                <AppText variant="captionStrong" color="textMuted">
                    {devOptions.dataLabel}
                </AppText>
            </PressableScale>
            <PushBanner />
            <LoginPicker />
            {isPanelOpen && <DevPanel emulators={emulators} />}
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        overlay: {
            position: 'absolute',
            left: 0,
            right: 0,
            alignItems: 'center',
            pointerEvents: 'box-none',
        },
        tag: {
            paddingHorizontal: SPACING.s,
            borderRadius: RADII.pill,
            backgroundColor: colors.surfaceVariant,
        },
    });
