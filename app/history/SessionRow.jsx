import { useNavigation } from '@react-navigation/native';
import { formatKeyConditions, formatLocalDate } from '@swellback/domain';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Column, Row } from '../../components/Layout.jsx';
import { RatingBadge } from '../../components/RatingBadge.jsx';
import { SPACING } from '../../constants/theme.js';
import { useAccountState, useUnits } from '../../context/AccountContext.js';
import { selectIsOffline } from '../../store/selectors.js';
import { describePendingSnapshot, joinLabelParts } from '../../utils/formatting.js';

function describeConditions({ session, spot, units, isOffline }) {
    if (session.snapshotState === 'ready') {
        return formatKeyConditions(session.snapshot, spot.facingDeg, units);
    }
    return session.snapshotState === 'failed'
        ? 'Conditions unavailable'
        : describePendingSnapshot(isOffline);
}

export const SessionRow = memo(function SessionRow({ session, spot, localDate }) {
    const navigation = useNavigation();
    const units = useUnits();
    const isOffline = useAccountState(selectIsOffline);
    const isUnsynced = useAccountState((state) =>
        state.pendingWrites.some((write) => write.documentId === session.id),
    );
    const conditionsText = describeConditions({ session, spot, units, isOffline });
    const labelParts = [
        formatLocalDate(localDate, 'd MMMM yyyy'),
        spot.name,
        `rated ${session.rating}`,
        conditionsText,
        isUnsynced && 'not synced',
    ];

    return (
        <Card
            label={joinLabelParts(labelParts)}
            onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
            style={styles.row}
        >
            <Column align="center" style={styles.date}>
                <AppText variant="value">{formatLocalDate(localDate, 'd')}</AppText>
                <AppText variant="caption" color="textMuted">
                    {formatLocalDate(localDate, 'EEE')}
                </AppText>
            </Column>
            <Column fill>
                <Row gap="xs">
                    <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
                        {spot.name}
                    </AppText>
                    {isUnsynced && (
                        <Icon name="cloud-offline-outline" size="small" color="warning" />
                    )}
                </Row>
                <AppText
                    variant="detail"
                    color={session.snapshotState === 'failed' ? 'warning' : 'textMuted'}
                >
                    {conditionsText}
                </AppText>
            </Column>
            <RatingBadge rating={session.rating} />
        </Card>
    );
});

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: SPACING.m,
        paddingVertical: SPACING.m - SPACING.xxs,
    },
    date: { minWidth: 30 },
    name: { flexShrink: 1 },
});
