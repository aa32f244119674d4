// A running clock that starts at `startTime` (a local date and time), or else at the real time.

export function createFakeClock(startTime) {
    let offsetMs = 0;
    const clock = {
        getNow: () => new Date(Date.now() + offsetMs),
        setNow(time) {
            offsetMs = new Date(time).getTime() - Date.now();
        },
    };
    if (startTime) {
        clock.setNow(startTime);
    }
    return clock;
}
