import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy.js';
import { useRef, useState } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button.jsx';
import { Chip, ChipRow } from '../../components/Chip.jsx';
import { InlineMessage } from '../../components/InlineMessage.jsx';
import { Screen, ScreenFooter, useScrollContentStyle } from '../../components/Screen.jsx';
import { ScreenHeader } from '../../components/ScreenHeader.jsx';
import { useAccountState } from '../../context/AccountContext.js';
import { selectSpotSessions } from '../../store/selectors.js';
import { BoardAndNotesCard } from './BoardAndNotesCard.jsx';
import { RatingCard } from './RatingCard.jsx';
import { TimingCard } from './TimingCard.jsx';
import { useSessionForm } from './useSessionForm.js';

/** Keeps the caret clear of the Save button, which sits on top of the keyboard. */
const CARET_CLEARANCE = 110;

const BOTTOM_FIELD_NAMES = ['board', 'notes'];

export const SessionForm = ({ spots, session, refusedWrite, spotIdInView }) => {
    const navigation = useNavigation();
    const scrollViewRef = useRef(null);
    const contentStyle = useScrollContentStyle({ hasFooter: true });
    const { bottom } = useSafeAreaInsets();

    const scrollToErrors = (fieldErrors) => {
        if (Object.keys(fieldErrors).every((name) => BOTTOM_FIELD_NAMES.includes(name))) {
            scrollViewRef.current.scrollToEnd();
        } else {
            scrollViewRef.current.scrollTo({ y: 0 });
        }
    };

    const form = useSessionForm({
        spots,
        session,
        refusedWrite,
        spotIdInView,
        onInvalid: scrollToErrors,
    });
    const { input, errors, saving } = form;
    const sessionCount = useAccountState((state) => selectSpotSessions(state, input.spotId).length);
    // The initially selected spot comes first, so that it is visible without scrolling.
    const [firstSpotId] = useState(input.spotId);

    return (
        <Screen>
            <ScreenHeader
                overline={session ? null : `Session ${sessionCount + 1} at this spot`}
                title={session ? 'Edit session' : 'Log session'}
                backIcon="close"
                onBack={navigation.goBack}
            />
            <KeyboardAwareScrollView
                ref={scrollViewRef}
                bottomOffset={CARET_CLEARANCE}
                contentContainerStyle={contentStyle}
                keyboardShouldPersistTaps="handled"
                showsVerticalScrollIndicator={false}
            >
                <ChipRow>
                    {sortBy(spots, (spot) => spot.id !== firstSpotId).map((spot) => (
                        <Chip
                            key={spot.id}
                            role="radio"
                            label={spot.name}
                            isSelected={spot.id === input.spotId}
                            onPress={() => form.updateSpotOrDuration({ spotId: spot.id })}
                        />
                    ))}
                    <Chip
                        label="New spot"
                        icon="add"
                        onPress={() => navigation.navigate('SpotEditor')}
                    />
                </ChipRow>
                <InlineMessage tone="error" message={errors.spotId} />
                <RatingCard
                    rating={input.rating}
                    error={errors.rating}
                    onChange={(rating) => form.updateInput({ rating })}
                />
                <TimingCard
                    input={input}
                    errors={errors}
                    timezone={form.timezone}
                    onChangeStart={form.updateStart}
                    onChangeDuration={(durationMin) => form.updateSpotOrDuration({ durationMin })}
                />
                <BoardAndNotesCard input={input} errors={errors} onChange={form.updateInput} />
            </KeyboardAwareScrollView>
            <KeyboardStickyView offset={{ opened: bottom }}>
                <ScreenFooter>
                    <InlineMessage tone="error" message={saving.errorMessage} />
                    <Button label="Save session" onPress={saving.runAction} />
                </ScreenFooter>
            </KeyboardStickyView>
            {form.discardDialog}
        </Screen>
    );
};
