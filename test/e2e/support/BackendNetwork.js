import { EMULATOR_PORTS } from './backend.js';

export const ALL_SERVICES = Object.keys(EMULATOR_PORTS);

/**
 * Interferes with a page's new requests to 'auth', 'firestore' or 'functions', while the device
 * still reports a connection. A Firestore stream that is already open lasts until a restart.
 */
export class BackendNetwork {
    #isRestored = false;
    #heldRoutes = [];

    constructor(page) {
        this.page = page;
    }

    async interceptRequests(serviceNames, handleRoute) {
        const ports = serviceNames.map((name) => EMULATOR_PORTS[name]);
        await this.page.route(
            (url) => ports.includes(Number(url.port)),
            (route) => (this.#isRestored ? route.continue() : handleRoute(route)),
        );
    }

    refuseRequests(serviceNames) {
        return this.interceptRequests(serviceNames, (route) => route.abort('connectionrefused'));
    }

    /** Leaves requests unanswered until restoreServices, which is a slow service without a timer. */
    holdRequests(serviceNames) {
        return this.interceptRequests(serviceNames, (route) => this.#heldRoutes.push(route));
    }

    /** Ends every interception for the rest of the test. */
    async restoreServices() {
        this.#isRestored = true;
        await Promise.all(this.#heldRoutes.splice(0).map((route) => route.continue()));
    }
}
