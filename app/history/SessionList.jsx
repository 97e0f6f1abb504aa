import { formatLocalDate } from '@swellback/domain';
import sumBy from 'lodash/sumBy.js';
import { useMemo, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useScrollContentStyle } from '../../components/Screen.jsx';
import { SectionTitle } from '../../components/SectionTitle.jsx';
import { SPACING } from '../../constants/theme.js';
import { formatCount } from '../../utils/formatting.js';
import { buildMonthSections } from './historySections.js';
import { SessionRow } from './SessionRow.jsx';

const PAGE_SIZE = 60;

const renderItem = ({ item }) => (
    <View style={styles.cell}>
        <SessionRow {...item} />
    </View>
);

const renderSectionHeader = ({ section }) => (
    <View style={styles.cell}>
        <SectionTitle
            color="textPrimary"
            title={formatLocalDate(`${section.month}-01`, 'MMMM yyyy')}
            detail={formatCount(section.data.length, 'session')}
        />
    </View>
);

export const SessionList = ({ sessions, spotsById, header, emptyState }) => {
    const [minCount, setMinCount] = useState(PAGE_SIZE);
    const sections = useMemo(
        () => buildMonthSections({ sessions, spotsById, minCount }),
        [sessions, spotsById, minCount],
    );

    return (
        <SectionList
            testID="session-list"
            sections={sections}
            keyExtractor={(item) => item.session.id}
            renderItem={renderItem}
            renderSectionHeader={renderSectionHeader}
            stickySectionHeadersEnabled={false}
            showsVerticalScrollIndicator={false}
            windowSize={7}
            onEndReached={() => setMinCount(sumBy(sections, 'data.length') + PAGE_SIZE)}
            ListHeaderComponent={header}
            ListEmptyComponent={emptyState}
            contentContainerStyle={[useScrollContentStyle(), styles.content]}
        />
    );
};

const styles = StyleSheet.create({
    // A virtualised list does not measure gaps, so each cell carries its own spacing.
    content: { gap: 0 },
    cell: { paddingTop: SPACING.s },
});
