import { MAX_NOTES_LENGTH } from '@swellback/domain';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card.jsx';
import { Chip } from '../../components/Chip.jsx';
import { Row } from '../../components/Layout.jsx';
import { TextField } from '../../components/TextField.jsx';
import { SPACING } from '../../constants/theme.js';
import { useAccountState } from '../../context/AccountContext.js';
import { getRecentBoards } from './sessionFormInput.js';

export const BoardAndNotesCard = ({ input, errors, onChange }) => {
    const sessions = useAccountState((state) => state.sessions);
    const otherBoards = getRecentBoards(sessions).filter((board) => board !== input.board);
    return (
        <Card title="Board and notes">
            <TextField
                label="Board"
                placeholder="Optional"
                enterKeyHint="done"
                value={input.board}
                error={errors.board}
                onChangeText={(board) => onChange({ board })}
            />
            {otherBoards.length > 0 && (
                <Row wrap style={styles.boards}>
                    {otherBoards.map((board) => (
                        <Chip key={board} label={board} onPress={() => onChange({ board })} />
                    ))}
                </Row>
            )}
            <TextField
                label="Notes"
                placeholder="Banks, crowd, the wave of the day"
                multiline
                lengthLimit={MAX_NOTES_LENGTH}
                value={input.notes}
                error={errors.notes}
                onChangeText={(notes) => onChange({ notes })}
            />
        </Card>
    );
};

const styles = StyleSheet.create({
    boards: { columnGap: SPACING.s, marginVertical: -SPACING.s },
});
