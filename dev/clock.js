/** Returns a clock that is stopped at the ISO time `fixedTime`, or the system clock without one. */
export function createDevClock(fixedTime) {
    return { getNowMs: fixedTime ? () => Date.parse(fixedTime) : Date.now };
}
