import { formatDayName } from '@swellback/domain';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../constants/theme.js';
import { AppText } from './AppText.jsx';
import { Column, Row } from './Layout.jsx';

/** One bar per day. `days` are `{ localDate, fill, isHighlighted }`, starting today. */
export const WeekStrip = ({ days }) => (
    <Row aria-hidden gap="xs">
        {days.map(({ localDate, fill, isHighlighted }) => (
            <Column key={localDate} fill gap="xs">
                <View style={[styles.bar, { backgroundColor: fill }]} />
                <AppText
                    variant={isHighlighted ? 'captionStrong' : 'caption'}
                    color={isHighlighted ? 'accent' : 'textMuted'}
                    align="center"
                    numberOfLines={1}
                    adjustsFontSizeToFit
                >
                    {formatDayName(localDate, days[0].localDate)}
                </AppText>
            </Column>
        ))}
    </Row>
);

const styles = StyleSheet.create({
    bar: { height: 6, borderRadius: RADII.pill },
});
