import { Image, StyleSheet } from 'react-native';
import appIcon from '../../assets/icon.png';
import { AppText } from '../../components/AppText.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { Row } from '../../components/Layout.jsx';
import { PressableScale } from '../../components/PressableScale.jsx';
import { RADII, SPACING } from '../../constants/theme.js';
import { useServices } from '../../context/ServicesContext.js';
import { useStyles } from '../../context/ThemeContext.jsx';
import { useDeliveredPush } from './fakePush.js';

const dismissPush = () => useDeliveredPush.setState({ payload: null });

/** Stands in for the system's notification banner. */
export const PushBanner = () => {
    const styles = useStyles(createStyles);
    const { push } = useServices();
    const { payload } = useDeliveredPush();

    if (!payload) {
        return null;
    }
    const handlePress = () => {
        dismissPush();
        push.tapPush(payload);
    };
    return (
        <Row gap="m" style={styles.banner}>
            <Image source={appIcon} style={styles.icon} />
            <PressableScale
                label={`Notification: ${payload.title}. ${payload.body}`}
                onPress={handlePress}
                style={styles.text}
            >
                <AppText variant="detailStrong">{payload.title}</AppText>
                <AppText variant="detail">{payload.body}</AppText>
            </PressableScale>
            <IconButton icon="close" label="Dismiss" onPress={dismissPush} />
        </Row>
    );
};

const createStyles = ({ colors, shadows }) =>
    StyleSheet.create({
        banner: {
            alignSelf: 'stretch',
            margin: SPACING.s,
            padding: SPACING.m,
            borderRadius: RADII.sheet,
            backgroundColor: colors.surfaceVariant,
            boxShadow: shadows.floating,
        },
        icon: { width: 36, height: 36, borderRadius: RADII.badge },
        text: { flex: 1 },
    });
