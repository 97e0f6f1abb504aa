import { MAX_MINOR_MOVE_KM } from '@swellback/domain';
import { Dialog } from '../../components/Dialog.jsx';
import { formatDirectionName } from '../../utils/formatting.js';

/** The questions that saving a spot can raise. `form` comes from useSpotForm. */
export const SaveDialogs = ({ form }) => {
    const directionName = formatDirectionName(form.input.facingDeg);
    return (
        <>
            {form.openDialogName === 'move' && (
                <Dialog
                    title="Move this spot?"
                    message={`The pin has moved more than ${MAX_MINOR_MOVE_KM} km. Past sessions keep the conditions they have; those won’t be fetched again.`}
                    confirmLabel="Move spot"
                    onConfirm={form.saveAction.runAction}
                    onCancel={form.closeDialog}
                />
            )}

            {form.openDialogName === 'facing' && (
                <Dialog
                    title={`Saved. Does it face ${directionName}?`}
                    message="The arrow should point out to sea, because it decides which winds are offshore."
                    confirmLabel={`Yes, it faces ${directionName}`}
                    cancelLabel="Adjust the arrow"
                    onConfirm={form.closeSavedForm}
                    onCancel={form.closeDialog}
                />
            )}
        </>
    );
};
