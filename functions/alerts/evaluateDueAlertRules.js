import pMap from 'p-map';
import { getUserReference } from '../account/accountTransaction.js';
import { parseDocument, parseDocuments } from '../database.js';
import { getSpotReference } from '../spots/ownership.js';
import { RETRY_DELAY_MS, scheduleEvaluation } from './alertRules.js';
import { evaluateAlertRule } from './evaluateAlertRule.js';

export const RULE_PAGE_SIZE = 200;
export const MAX_CONCURRENT_EVALUATIONS = 20;

async function evaluateDueRule(services, rule) {
    const { firestore, clock, forecastService, logger } = services;
    try {
        const snapshots = await firestore.getAll(
            getUserReference(firestore, rule.uid),
            getSpotReference(firestore, rule.spotId),
        );
        const [user, spot] = snapshots.map(parseDocument);
        // Either may have been deleted, with the rule, since the page was read.
        if (user && spot) {
            const loadForecast = () => forecastService.getForecast(spot);
            await evaluateAlertRule(services, { user, spot, rule, loadForecast });
        }
    } catch (error) {
        logger.error(`Alert evaluation failed for spotId ${rule.spotId}`, error);
        // Moving the rule to the end of the queue keeps failing rules from starving the others.
        await scheduleEvaluation(firestore, rule.spotId, clock.getNowMs() + RETRY_DELAY_MS).catch(
            (cause) => logger.error(`Rescheduling failed for spotId ${rule.spotId}`, cause),
        );
    }
}

/** Evaluates the enabled rules whose `nextEvaluationAt` has passed, the most overdue first. */
export async function evaluateDueAlertRules(services) {
    const query = services.firestore
        .collection('alertRules')
        .where('enabled', '==', true)
        .where('nextEvaluationAt', '<=', new Date(services.clock.getNowMs()))
        .orderBy('nextEvaluationAt')
        .limit(RULE_PAGE_SIZE);
    let page = await query.get();
    while (!page.empty) {
        await pMap(parseDocuments(page), (rule) => evaluateDueRule(services, rule), {
            concurrency: MAX_CONCURRENT_EVALUATIONS,
        });
        page = await query.startAfter(page.docs.at(-1)).get();
    }
}
