import { MAX_PLACE_QUERY_LENGTH } from '@swellback/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../components/Card.jsx';
import { Icon } from '../../components/Icon.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { InlineMessage } from '../../components/InlineMessage.jsx';
import { Column, Row } from '../../components/Layout.jsx';
import { ThemedTextInput } from '../../components/ThemedTextInput.jsx';
import { useAsyncAction } from '../../components/useAsyncAction.js';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme.js';
import { useServices } from '../../context/ServicesContext.js';
import { useStyles } from '../../context/ThemeContext.jsx';
import { PlaceResults } from './PlaceResults.jsx';

/** The back button, place search and location button that float over the map. */
export const MapToolbar = ({ isSearching, onBack, onStartSearch, onSelectPlace, onLocate }) => {
    const styles = useStyles(createStyles);
    const { location } = useServices();
    const { top } = useSafeAreaInsets();
    const [query, setQuery] = useState('');
    const [isLocationUnavailable, setIsLocationUnavailable] = useState(false);

    const locateAction = useAsyncAction(async () => {
        const point = await location.requestCurrentPoint().catch(() => null);
        setIsLocationUnavailable(point === null);
        if (point) {
            onLocate(point);
        }
    });

    return (
        <Column
            gap="s"
            style={[styles.toolbar, { paddingTop: Math.max(top, SPACING.xs) + SPACING.s }]}
        >
            <Row gap="s">
                <IconButton icon="chevron-back" label="Back" onPress={onBack} />
                <Row fill gap="s" style={styles.searchBox}>
                    <Icon name="search" color="textMuted" />
                    <ThemedTextInput
                        aria-label="Search places"
                        placeholder="Break or town"
                        value={query}
                        maxLength={MAX_PLACE_QUERY_LENGTH}
                        autoCorrect={false}
                        enterKeyHint="search"
                        clearButtonMode="while-editing"
                        onChangeText={setQuery}
                        onFocus={onStartSearch}
                        style={styles.searchInput}
                    />
                </Row>
                <IconButton
                    icon="locate"
                    label="Centre on my location"
                    isBusy={locateAction.isBusy}
                    onPress={locateAction.runAction}
                />
            </Row>
            {isSearching && <PlaceResults query={query} onSelectPlace={onSelectPlace} />}
            {isLocationUnavailable && !isSearching && (
                <Card
                    label="Location is off. Dismiss"
                    onPress={() => setIsLocationUnavailable(false)}
                >
                    <InlineMessage
                        tone="warning"
                        message="Location is off. Search, or move the map."
                    />
                </Card>
            )}
        </Column>
    );
};

const createStyles = ({ colors, shadows }) =>
    StyleSheet.create({
        toolbar: {
            position: 'absolute',
            inset: 0,
            paddingHorizontal: SPACING.l,
            paddingBottom: SPACING.s,
            pointerEvents: 'box-none',
        },
        searchBox: {
            paddingLeft: SPACING.m,
            borderRadius: RADII.tile,
            backgroundColor: colors.surface,
            boxShadow: shadows.card,
        },
        searchInput: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE },
    });
