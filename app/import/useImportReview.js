import { useCallback, useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useAccountState } from '../../context/AccountContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { selectIsSpotLocked } from '../../store/selectors.js';
import { parseSessionCsvInChunks } from '../../utils/sessionCsv/index.js';
import { buildImportPlan, mapSpotNames } from './importPlan.js';

/** Returns the last resolved value, and whether it came from the present `computeValue`. */
function useAsyncValue(computeValue) {
    const [result, setResult] = useState({ value: null, source: null });
    useEffect(() => {
        let isCurrent = true;
        computeValue().then((value) => isCurrent && setResult({ value, source: computeValue }));
        return () => {
            isCurrent = false;
        };
    }, [computeValue]);
    return [result.value, result.source === computeValue];
}

/** Parses `text` and plans its import again whenever the user changes an option or a mapping. */
export function useImportReview(text) {
    const { clock } = useServices();
    const spots = useAccountState(
        useShallow((state) => state.spots.filter(({ id }) => !selectIsSpotLocked(state, id))),
    );
    // Fixed for the review, so that the plan does not shrink while it is being written.
    const [existingSessions] = useState(useAccountState((state) => state.sessions));
    const [options, setOptions] = useState({});
    const [choices, setChoices] = useState(new Map());

    const [parsedFile, isParseCurrent] = useAsyncValue(
        useCallback(() => parseSessionCsvInChunks(text, options), [text, options]),
    );
    const spotMappings = useMemo(
        () => mapSpotNames({ rows: parsedFile?.rows ?? [], spots, choices }),
        [parsedFile, spots, choices],
    );
    const [importPlan, isImportPlanCurrent] = useAsyncValue(
        useCallback(
            async () =>
                parsedFile &&
                buildImportPlan({
                    parsedFile,
                    spotMappings,
                    existingSessions,
                    nowMs: clock.getNowMs(),
                }),
            [parsedFile, spotMappings, existingSessions, clock],
        ),
    );

    return {
        spots,
        options,
        parsedFile,
        spotMappings,
        importPlan,
        hasUserChoices: choices.size > 0 || Object.keys(options).length > 0,
        isCurrent: isParseCurrent && isImportPlanCurrent,
        updateOptions: (fields) => setOptions({ ...options, ...fields }),
        chooseSpot: (key, spotId) => setChoices(new Map(choices).set(key, spotId)),
    };
}
