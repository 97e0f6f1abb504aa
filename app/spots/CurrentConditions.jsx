import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { DirectionArrow } from '../../components/DirectionArrow.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Row } from '../../components/Layout.jsx';
import { SPACING, WIND_COLOR_NAMES } from '../../constants/theme.js';

/** `conditions` come from describeCurrentConditions. */
export const CurrentConditions = ({ conditions }) => {
    const { waveText, windText, windType, windDirDeg, tideLabel, tideTime } = conditions;
    return (
        <Row wrap justify="space-between" style={styles.row}>
            <Row gap="xs">
                <Icon name="water" size="small" color="wave" />
                <AppText variant="detailStrong">{waveText}</AppText>
            </Row>
            <Row gap="xs">
                {windType && (
                    <DirectionArrow fromDeg={windDirDeg} color={WIND_COLOR_NAMES[windType]} />
                )}
                <AppText variant="detailStrong">{windText}</AppText>
                <AppText variant="detail" color={WIND_COLOR_NAMES[windType] ?? 'textMuted'}>
                    {windType ?? 'wind'}
                </AppText>
            </Row>
            <Row gap="xs">
                <AppText variant="detail" color="textMuted">
                    {tideLabel}
                </AppText>
                {tideTime && <AppText variant="detailStrong">{tideTime}</AppText>}
            </Row>
        </Row>
    );
};

const styles = StyleSheet.create({
    row: { columnGap: SPACING.s, rowGap: SPACING.xs },
});
