import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { Icon } from '../../components/Icon.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { SectionTitle } from '../../components/SectionTitle.jsx';
import { Spinner } from '../../components/Spinner.jsx';
import { SPACING } from '../../constants/theme.js';

/** `rows` are `{ title, icon, iconColor, value, isBusy, onPress }`. */
export const SettingsGroup = ({ title, rows }) => (
    <>
        <SectionTitle title={title} />
        <Card style={styles.group}>
            {rows.map(({ icon, iconColor = 'textMuted', value, isBusy, ...rowProps }) => (
                <ListRow
                    key={rowProps.title}
                    {...rowProps}
                    label={value && `${rowProps.title}, ${value}`}
                    leading={<Icon name={icon} color={iconColor} />}
                    trailing={
                        isBusy ? (
                            <Spinner />
                        ) : (
                            <AppText variant="detail" color="textMuted">
                                {value}
                            </AppText>
                        )
                    }
                    style={styles.row}
                />
            ))}
        </Card>
    </>
);

const styles = StyleSheet.create({
    group: { gap: 0, paddingHorizontal: 0, paddingVertical: SPACING.xs },
    row: { minHeight: 46, boxShadow: 'none' },
});
