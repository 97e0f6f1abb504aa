import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '../../components/Card.jsx';
import { Icon } from '../../components/Icon.jsx';
import { InlineMessage } from '../../components/InlineMessage.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { RADII } from '../../constants/theme.js';
import { useStyles } from '../../context/ThemeContext.jsx';
import { usePlaceSearch } from './usePlaceSearch.js';

const EMPTY_MESSAGES = {
    idle: { icon: 'search', message: 'Type a surf break or a coastal town.' },
    searching: { icon: 'search', message: 'Searching…' },
    done: { message: 'No places found. Try the nearest town, or tap the map.' },
    offline: {
        icon: 'cloud-offline-outline',
        tone: 'warning',
        message: 'Search needs a connection.',
    },
    failed: { tone: 'error', message: 'Search isn’t answering. Try again, or tap the map.' },
};

export const PlaceResults = ({ query, onSelectPlace }) => {
    const styles = useStyles(createStyles);
    const { status, places } = usePlaceSearch(query);

    if (places.length === 0) {
        return (
            <Card style={styles.panel}>
                <InlineMessage {...EMPTY_MESSAGES[status]} />
            </Card>
        );
    }
    return (
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.panel}>
            {places.map((place) => (
                <ListRow
                    key={`${place.name}@${place.lat},${place.lon}`}
                    title={place.name}
                    detail={place.region}
                    leading={<Icon name="location-outline" color="accent" />}
                    onPress={() => onSelectPlace(place)}
                    style={styles.row}
                />
            ))}
        </ScrollView>
    );
};

const createStyles = ({ colors, shadows }) =>
    StyleSheet.create({
        panel: {
            flexGrow: 0,
            borderRadius: RADII.card,
            backgroundColor: colors.surface,
            boxShadow: shadows.floating,
        },
        row: { boxShadow: 'none' },
    });
