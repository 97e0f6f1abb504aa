import { useRef } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button.jsx';
import { InlineMessage } from '../../components/InlineMessage.jsx';
import { Screen, ScreenFooter, useScrollContentStyle } from '../../components/Screen.jsx';
import { ScreenHeader } from '../../components/ScreenHeader.jsx';
import { useAccountState } from '../../context/AccountContext.js';
import { selectSpotSessions } from '../../store/selectors.js';
import { BoardAndNotesCard } from './BoardAndNotesCard.jsx';
import { RatingCard } from './RatingCard.jsx';
import { SpotChips } from './SpotChips.jsx';
import { TimingCard } from './TimingCard.jsx';
import { useSessionForm } from './useSessionForm.js';

/** Keeps the caret clear of the Save button, which sits on top of the keyboard. */
const CARET_CLEARANCE = 110;

const BOTTOM_FIELD_NAMES = ['board', 'notes'];

export const SessionForm = ({ spots, session, ...formOptions }) => {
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
        ...formOptions,
        onInvalid: scrollToErrors,
    });
    const { input, errors, saveAction } = form;
    const sessionCount = useAccountState((state) => selectSpotSessions(state, input.spotId).length);

    return (
        <Screen>
            <ScreenHeader
                overline={session ? null : `Session ${sessionCount + 1} at this spot`}
                title={session ? 'Edit session' : 'Log session'}
                backIcon="close"
                isPushed
            />
            <KeyboardAwareScrollView
                ref={scrollViewRef}
                bottomOffset={CARET_CLEARANCE}
                contentContainerStyle={contentStyle}
                keyboardShouldPersistTaps="handled"
                showsVerticalScrollIndicator={false}
            >
                <SpotChips
                    selectableSpots={spots}
                    selectedSpotId={input.spotId}
                    onSelect={(spotId) => form.updateSpotOrDuration({ spotId })}
                />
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
                    <InlineMessage tone="error" message={saveAction.errorMessage} />
                    <Button label="Save session" onPress={saveAction.runAction} />
                </ScreenFooter>
            </KeyboardStickyView>
            {form.discardDialog}
        </Screen>
    );
};
