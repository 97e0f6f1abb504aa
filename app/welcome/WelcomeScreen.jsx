import { Image, ScrollView, StyleSheet } from 'react-native';
import appIcon from '../../assets/icon.png';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { FeatureList } from '../../components/FeatureList.jsx';
import { Column } from '../../components/Layout.jsx';
import { Screen, ScreenFooter } from '../../components/Screen.jsx';
import { SwellLines } from '../../components/SwellLines.jsx';
import { RADII, SPACING } from '../../constants/theme.js';
import { useStyles } from '../../context/ThemeContext.jsx';
import { SignInButtons } from './SignInButtons.jsx';

const FEATURES = [
    { icon: 'star', text: 'Rate your sessions, back to 2017' },
    { icon: 'water', text: 'We add the swell, wind and tide' },
    { icon: 'notifications', text: 'Get told when the forecast matches' },
];

export const WelcomeScreen = () => {
    const styles = useStyles(createStyles);

    return (
        <Screen>
            <ScrollView contentContainerStyle={styles.content} showsVerticalScrollIndicator={false}>
                <SwellLines style={styles.illustration}>
                    <Card style={styles.exampleAlert}>
                        <Image source={appIcon} style={styles.appIcon} />
                        <Column fill>
                            <AppText variant="detailStrong">Thursday morning looks good</AppText>
                            <AppText variant="detail" color="textMuted">
                                Just like your 10/10 last October
                            </AppText>
                        </Column>
                    </Card>
                </SwellLines>
                <Column gap="l" style={styles.introduction}>
                    <Column gap="s">
                        <AppText variant="overline" color="accent">
                            Swellback
                        </AppText>
                        <AppText role="heading" variant="screenTitle">
                            {'Know when your\nbest day is\ncoming back'}
                        </AppText>
                    </Column>
                    <FeatureList features={FEATURES} />
                </Column>
            </ScrollView>
            <ScreenFooter>
                <SignInButtons />
            </ScreenFooter>
        </Screen>
    );
};

const createStyles = ({ colors, shadows, isDark }) =>
    StyleSheet.create({
        content: { flexGrow: 1 },
        illustration: { flexGrow: 1, minHeight: 130 },
        exampleAlert: {
            position: 'absolute',
            left: SPACING.l,
            right: SPACING.l,
            bottom: '16%',
            flexDirection: 'row',
            alignItems: 'center',
            backgroundColor: isDark ? colors.surfaceVariant : colors.surface,
            boxShadow: shadows.floating,
        },
        appIcon: { width: 40, height: 40, borderRadius: RADII.badge },
        introduction: { padding: SPACING.l },
    });
