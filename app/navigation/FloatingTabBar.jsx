import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Row } from '../../components/Layout.jsx';
import { PressableScale } from '../../components/PressableScale.jsx';
import { useBottomMargin } from '../../components/Screen.jsx';
import { RADII, SPACING } from '../../constants/theme.js';
import { useStyles } from '../../context/ThemeContext.jsx';

const TAB_ICONS = {
    Spots: 'location',
    History: 'calendar',
    Alerts: 'notifications',
    Settings: 'settings',
};

export const FloatingTabBar = ({ state, navigation }) => {
    const styles = useStyles(createStyles);
    const bottomMargin = useBottomMargin();
    const reportHeight = useContext(BottomTabBarHeightCallbackContext);

    return (
        <View
            style={styles.container}
            onLayout={(event) => reportHeight(event.nativeEvent.layout.height)}
        >
            <View style={[styles.contentFade, { height: bottomMargin + SPACING.l }]} />
            <Row role="tablist" style={[styles.pill, { marginBottom: bottomMargin }]}>
                {state.routes.map(({ key, name }, index) => {
                    const isSelected = index === state.index;
                    const color = isSelected ? 'accent' : 'textMuted';
                    return (
                        <PressableScale
                            key={key}
                            role="tab"
                            label={name}
                            aria-selected={isSelected}
                            onPress={() => navigation.navigate(name)}
                            style={styles.tab}
                        >
                            <Icon
                                name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                                size="large"
                                color={color}
                            />
                            <AppText variant="captionStrong" color={color} numberOfLines={1}>
                                {name}
                            </AppText>
                        </PressableScale>
                    );
                })}
            </Row>
        </View>
    );
};

const createStyles = ({ colors, shadows }) =>
    StyleSheet.create({
        container: {
            position: 'absolute',
            left: 0,
            right: 0,
            bottom: 0,
            pointerEvents: 'box-none',
        },
        // Fades out the rows that scroll under the pill.
        contentFade: {
            position: 'absolute',
            left: 0,
            right: 0,
            bottom: 0,
            backgroundColor: colors.background,
            boxShadow: `0px 0px 24px 20px ${colors.background}`,
        },
        pill: {
            marginHorizontal: SPACING.xl,
            paddingHorizontal: SPACING.xs,
            borderRadius: RADII.pill,
            borderWidth: StyleSheet.hairlineWidth,
            borderColor: colors.outline,
            backgroundColor: colors.surface,
            boxShadow: shadows.floating,
        },
        tab: { flex: 1, alignItems: 'center', gap: SPACING.xxs, paddingVertical: SPACING.s },
    });
